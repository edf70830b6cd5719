import { earlyEventsIn } from '../planning/earlyEvents';
import type { Plan } from '../planning/types';
import type { Stored } from '../storage/stored';
import type { PhoneStatus } from './phoneStatus';

/** The early events that have yet to start, in date order. `plans` are from the open morning on. */
export function earlyEventsOf(
  plans: Plan[],
  { settings, firstStarts, phoneState }: Stored,
  { now }: PhoneStatus,
) {
  const { watchedCalendars, minutesNeeded } = settings;
  const starts = watchedCalendars.map((id) => firstStarts[id] ?? {});
  const from = phoneState.progress?.open.date ?? now.date;
  return earlyEventsIn(plans, from, { starts, minutesNeeded, kept: phoneState.keptEarly }).filter(
    ({ date, startMinutes }) => date > now.date || startMinutes > now.minutes,
  );
}
