// What a pass does to keep the calendars' marks true: after travel, and after any change.
import equal from 'fast-deep-equal';

import type { LocalTime } from '../../../plugins/system-alarm';
import { marksOf } from '../planning/eventMarks';
import { linksIn, readsSource } from '../planning/links';
import { deleteLink, loadEventTimes, replaceProtectedAlarms, saveMarks } from '../storage/calendars';
import type { Database } from '../storage/database';
import { savePhoneState, type Stored } from '../storage/stored';
import type { Accepted } from './commands/verdict';
import { protectedAlarmsAfter } from './protectedAlarms';
import type { PhoneStatus } from './phoneStatus';

/** With the offset, since after travel the runtime may know only that, and not when it will change. */
export const zoneOf = ({ zone, offsetMinutes }: LocalTime) => `${zone} ${offsetMinutes}`;

/** A timed event covers other mornings in another zone. This is the only time that a pass reads events. */
export function followTravel({ calendarLinks }: Stored, phone: PhoneStatus): Accepted | null {
  const zone = zoneOf(phone.now);
  const moved = calendarLinks.filter((link) => link.zone !== zone);
  if (moved.length === 0) return null;
  return {
    cause: 'automatic',
    async write(db) {
      for (const link of moved) {
        const days = marksOf(await loadEventTimes(db, link), link.span, phone.instantOf);
        await saveMarks(db, { ...link, zone, days });
      }
    },
  };
}

const unusedLinks = ({ calendarLinks, calendarSources, rules }: Stored) =>
  calendarLinks.filter(
    ({ sourceId, ruleId }) =>
      !calendarSources.some(({ id }) => id === sourceId) ||
      !rules.some((rule) => rule.id === ruleId && readsSource(rule, sourceId)),
  );

const disconnectedCalendars = (before: Stored, { calendarSources, rules }: Stored) =>
  [...before.calendarSources, ...before.phoneState.disconnectedCalendars].filter(
    ({ id }) =>
      !calendarSources.some((source) => source.id === id) &&
      rules.some((rule) => rule.calendarSourceId === id),
  );

interface Aftermath extends Pick<Accepted, 'cause'> {
  before: Stored;
  phone: PhoneStatus;
  load(): Promise<Stored>;
}

/** What is stored after a change, without the events that no link wants, and with the alarms that it must not move. */
export async function afterChange(db: Database, { before, cause, phone, load }: Aftermath): Promise<Stored> {
  let after = await load();
  const unused = unusedLinks(after);
  for (const link of unused) await deleteLink(db, link);
  const disconnected = disconnectedCalendars(before, after);
  const isRemembered = equal(disconnected, after.phoneState.disconnectedCalendars);
  if (!isRemembered) await savePhoneState(db, { disconnectedCalendars: disconnected });
  if (unused.length > 0 || !isRemembered) after = await load();

  const from = before.phoneState.progress?.open.date;
  if (!from || (after.calendarSources.length === 0 && after.protectedAlarms.length === 0)) return after;
  const old = after.protectedAlarms.filter(({ date }) => date >= from);
  const isLinkEdited = () => old.length > 0 && linksIn(before.rules) !== linksIn(after.rules);
  if (!cause && !isLinkEdited()) return after;
  const protectedAlarms = cause === 'automatic' ? protectedAlarmsAfter(before, after, { from, phone }) : [];
  if (equal(protectedAlarms, old)) return after;
  await replaceProtectedAlarms(db, from, protectedAlarms);
  return load();
}
