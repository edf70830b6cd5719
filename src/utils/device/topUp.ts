import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'top-up';

/** Extends the alarm module's list, and syncs, when the system allows. Nothing depends on it ever running. */
export function defineTopUp(wake: () => Promise<boolean>) {
  defineTask(TASK, async () => ((await wake()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(TASK, { minimumInterval: 60 }).catch(console.warn);
}
