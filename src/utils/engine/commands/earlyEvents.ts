// The commands about early events.
import type { EarlyEvent } from '../../planning/earlyEvents';
import { deleteFirstStarts } from '../../storage/calendars';
import { savePhoneState, saveSettings, type Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import type { Verdict } from './verdict';

export const judgeWatch = (id: string, isWatched: boolean, { settings }: Stored): Verdict => ({
  async write(db) {
    const others = settings.watchedCalendars.filter((each) => each !== id);
    await saveSettings(db, { watchedCalendars: isWatched ? [...others, id] : others });
    if (!isWatched) await deleteFirstStarts(db, id);
  },
});

export function judgeKeep(
  { date, startMinutes }: EarlyEvent,
  { phoneState }: Stored,
  { now }: PhoneStatus,
): Verdict {
  const ahead = Object.entries(phoneState.keptEarly).filter(([each]) => each >= now.date);
  const keptEarly = { ...Object.fromEntries(ahead), [date]: startMinutes };
  return { write: (db) => savePhoneState(db, { keptEarly }) };
}
