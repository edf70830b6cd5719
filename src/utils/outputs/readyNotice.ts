import type { Engine } from '../engine/engine';
import type { Snapshot } from '../engine/snapshot';
import { capitalise, morningName } from '../format/dates';
import { formatTime } from '../planning/time';
import { latestWins } from './latestWins';

/** The app's own notifications. The questions and warnings are the alarm module's. */
export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows the soundless notice about Home's morning, in place of the one before. */
  show(notice: { title: string; body: string }): Promise<void>;
  dismiss(): Promise<void>;
  /** Hands on a press of a question's button, where the system brings it to the app. */
  onAnswer(listener: (answer: { date: string; contextId: string }) => void): void;
}

/** "Tomorrow is ready", once for each change of the armed date, time or context. */
export function createReadyNotice(notifier: Notifier, engine: Pick<Engine, 'remember'>) {
  let announced: string | null | undefined;

  return latestWins(async ({ morning, alarm, settings, now, hour12, ...snapshot }: Snapshot) => {
    if (announced === undefined) announced = snapshot.announced;
    if (alarm && alarm.status !== 'armed') return;
    const armed = morning?.status === 'armed' ? morning : null;
    const key = armed && `${armed.date} ${armed.wakeMinutes} ${armed.contextId}`;
    if (key === announced) return;
    if (armed && alarm && settings.notificationsOn) {
      await notifier.show({
        title: `${capitalise(morningName(armed, now.date))} is ready`,
        body: [formatTime(alarm.shownMinutes, hour12), armed.context?.name].filter(Boolean).join(' · '),
      });
      // A notice about a plan that no longer holds would be a quiet lie on the lock screen.
    } else await notifier.dismiss();
    announced = key;
    await engine.remember({ announced: key });
  });
}
