import { plannedHolidays } from '../holidays';
import { decisionsOf, type MorningChange } from '../planning/changes';
import type { CalendarInputs, PlanInputs } from '../planning/types';
import type { Records } from '../storage/stored';
import { clockGaps } from './clockGaps';
import type { PhoneStatus } from './phoneStatus';

export const calendarInputs = ({ calendarSources, calendarLinks }: Records): CalendarInputs => ({
  sourceIds: calendarSources.map(({ id }) => id),
  links: calendarLinks,
});

export const planInputs = (records: Records, changes: MorningChange[], phone: PhoneStatus): PlanInputs => ({
  contexts: records.contexts,
  dayKinds: records.dayKinds,
  publicHolidays: plannedHolidays(records.settings.publicHolidays),
  rules: records.rules,
  decisions: changes.flatMap(decisionsOf),
  unanswered: records.settings.unanswered,
  calendars: calendarInputs(records),
  protectedAlarms: records.protectedAlarms,
  clockGaps: clockGaps(phone),
});
