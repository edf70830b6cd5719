import { formatTime } from '../planning/time';
import type { KindWake } from '../planning/types';

/** What a kind of day does at one place. */
export function kindWakeWords(wake: KindWake | undefined, hour12: boolean): string {
  if (wake === undefined) return 'As usual';
  if (wake === 'sunday') return 'As on Sunday';
  return wake === 'off' ? 'No alarm' : formatTime(wake, hour12);
}
