import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'top-up';

/** Extends the alarm module's list when the system allows. Nothing depends on it ever running. */
export function defineTopUp(refresh: () => Promise<unknown>) {
  defineTask(TASK, async () =>
    (await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK, { minimumInterval: 60 }).catch(console.warn);
}
