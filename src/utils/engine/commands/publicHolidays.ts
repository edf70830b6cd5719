import { holidaysIn, tickedIn } from '../../holidays';
import type { DayKind } from '../../planning/types';
import { saveSettings, type Stored } from '../../storage/stored';
import { judgeDayKind } from './dayKinds';
import type { Verdict } from './verdict';

export interface HolidaysRequest {
  region: string;
  keys: string[];
  dayKind: DayKind;
}

/** The choice and its kind are saved together. Deleting the kind removes both. */
export function judgePublicHolidays({ region, keys, dayKind }: HolidaysRequest, stored: Stored): Verdict {
  if (!holidaysIn(region)) return { errors: { form: 'regionUnknown' } };
  const dayKindId = stored.settings.publicHolidays?.dayKindId ?? dayKind.id;
  const verdict = judgeDayKind({ ...dayKind, id: dayKindId, sort: 'holiday' }, stored);
  if ('errors' in verdict) {
    // The screen has no field for the kind's name.
    const { name, ...errors } = verdict.errors;
    return { errors: { form: name, ...errors } };
  }
  if (tickedIn({ region, keys }).length === 0) return { errors: { keys: 'holidaysMissing' } };
  return {
    async write(db) {
      await verdict.write(db);
      await saveSettings(db, { publicHolidays: { region, keys, dayKindId } });
    },
  };
}
