import { type LocalTime, localTime } from '../../../plugins/system-alarm';
import { ALARM_LOG_DAYS, type LoggedMorning } from '../format/alarmLog';
import { DAY } from '../planning/units';
import type { Database } from '../storage/database';
import { loadAlarmEvents } from '../storage/history';
import type { DeviceClock } from './ports';

/** What the alarm module has done lately for each morning, the latest first, in the phone's present zone. */
export async function readAlarmLog(
  db: Database,
  now: LocalTime,
  clock: DeviceClock,
): Promise<LoggedMorning[]> {
  const offsetAt = clock.offsetsAround(now);
  const mornings = new Map<string, LoggedMorning>();
  for (const { date, minutes, kind, at } of await loadAlarmEvents(db, now.epochMs - ALARM_LOG_DAYS * DAY)) {
    const then = localTime({ now: at, zone: now.zone, offsetAt });
    const morning = mornings.get(date) ?? { date, events: [] };
    morning.events.push({ kind, wakeMinutes: minutes, date: then.date, minutes: then.minutes });
    mornings.set(date, morning);
  }
  return [...mornings.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}
