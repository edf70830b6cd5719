import { t } from '@lingui/core/macro';

import { formatTime } from '../planning/time';
import type { Context, DayKind, KindWake } from '../planning/types';

/** What a kind of day does at one place. */
export function kindWakeWords(wake: KindWake | undefined, hour12: boolean): string {
  if (wake === undefined) return t`As usual`;
  if (wake === 'sunday') return t`As on Sunday`;
  return wake === 'off' ? t`No alarm` : formatTime(wake, hour12);
}

/** The same for all places at once. */
export function kindWakesInBrief({ wakes }: DayKind, contexts: Context[], hour12: boolean): string {
  const [words = '', ...others] = new Set(contexts.map(({ id }) => kindWakeWords(wakes[id], hour12)));
  return others.length > 0 ? t`Depends on the place` : words;
}
