import type { CalendarInputs, PlanInputs } from '../planning/types';
import type { StoredDecision } from '../storage/schema';
import type { Records } from '../storage/stored';
import { clockGaps } from './clockGaps';
import type { PhoneStatus } from './phoneStatus';

export const calendarInputs = ({ calendarSources, calendarLinks }: Records): CalendarInputs => ({
  sourceIds: calendarSources.map(({ id }) => id),
  links: calendarLinks,
});

export const planInputs = (
  records: Records,
  decisions: StoredDecision[],
  phone: PhoneStatus,
): PlanInputs => ({
  contexts: records.contexts,
  rules: records.rules,
  decisions,
  unanswered: records.settings.unanswered,
  calendars: calendarInputs(records),
  holds: records.holds,
  clockGaps: clockGaps(phone),
});
