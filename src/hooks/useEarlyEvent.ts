import type { EarlyEvent } from '../utils/planning/earlyEvents';
import { formatTime } from '../utils/planning/time';
import { useSnapshot } from './useSnapshot';
import { useSubmit } from './useSubmit';

/** An early event's times in words, and its two answers. */
export function useEarlyEvent(event: EarlyEvent) {
  const { date, startMinutes, wakeMinutes } = event;
  const { submit, errors } = useSubmit();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const canWake = useSnapshot(({ now }) => date > now.date || wakeMinutes > now.minutes);
  return {
    start: formatTime(startMinutes, hour12),
    /** Null once it has passed. */
    wakeTime: canWake ? formatTime(wakeMinutes, hour12) : null,
    refusal: errors.form ?? errors.time,
    wake: () => submit({ type: 'change', date, parts: { wakeMinutes } }),
    keep: () => submit({ type: 'keepDespite', event }),
  };
}
