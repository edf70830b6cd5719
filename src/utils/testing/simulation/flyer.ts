// Mostly one place, with a watched work calendar that sometimes has a 06:15 flight.
import { RRule } from 'rrule';

import { A, B, change, otherwise, rule } from '../examples';
import { allDay, timed } from '../fakes/FakeCalendars';
import { after } from './dates';
import type { Life } from './life';
import { daily, recurring, stays } from './people';
import type { Habits, Person } from './person';
import { WorkCalendar } from './workCalendar';

const ZONE = 'Europe/Dublin';
const BOOKED_DAYS = 21;
const MINUTES_NEEDED = 90;
const EARLY_WITHOUT_ALARM = 10 * 60;

/** The day's first appointment. Whether the meeting is early depends on the alarm. */
const STARTS = { flight: 6 * 60 + 15, meeting: 9 * 60 + 30, lunch: 12 * 60 + 30 };
type Entry = keyof typeof STARTS;

function eventsOn(date: string, entry: Entry) {
  const at = (title: string, start: string, end: string) =>
    timed(title, `${date} ${start}`, `${date} ${end}`, ZONE);
  const always = [at('Lunch', '12:30', '13:30'), at('Release', '00:30', '02:45'), allDay('On call', date)];
  if (entry === 'lunch') return always;
  return [...always, entry === 'flight' ? at('Flight', '06:15', '08:40') : at('Meeting', '09:30', '10:00')];
}

const anyEntry = ({ dice }: Life): Entry =>
  dice.chance(0.08) ? 'flight' : dice.chance(0.2) ? 'meeting' : 'lunch';

function habits(): Habits {
  let work: WorkCalendar<Entry>;
  let nextDate = '';
  let noticesAtNoon = new Set<object>();

  /** The start of the date's first event, if the app has read it and it is too early for the alarm. */
  function earlyStartOn(date: string, { wishes }: Life) {
    const [start, { minutes }] = [STARTS[work.known.get(date) ?? 'lunch'], wishes.on(date)];
    return start < (minutes === null ? EARLY_WITHOUT_ALARM : minutes + MINUTES_NEEDED) ? start : undefined;
  }

  function judgeWarning(life: Life, tomorrow: string, start: number) {
    const time = new Date(start * 60_000).toISOString().slice(11, 16);
    const isWarned = life.phone.calendars.earlyNotices.notified.some(
      (notice) => !noticesAtNoon.has(notice) && notice.body.includes(time),
    );
    if (isWarned) life.count('early events that were warned of on their eve');
    else life.fault(`no warning of the event at ${time} on ${tomorrow}`);
  }

  /** They open the app, and choose one of Home's two buttons. */
  const heedWarning = (life: Life, date: string, startMinutes: number) =>
    life.useApp(async ({ earlyEvents: [event] }) => {
      const wakeMinutes = startMinutes - MINUTES_NEEDED;
      if (event?.date !== date || event.wakeMinutes !== wakeMinutes)
        return life.fault(`Home's early event was ${JSON.stringify(event)}`);
      if (life.dice.chance(0.3)) await life.submit({ type: 'keepDespite', event });
      else if (await life.submit(change(date, { wakeMinutes }))) life.wishes.wakeAt(date, wakeMinutes);
    });

  return {
    async setUp(life) {
      work = new WorkCalendar(life, eventsOn);
      nextDate = after(life.today, 1);
      await life.phone.submit({ type: 'watchCalendar', id: await work.connect(), isWatched: true });
      await life.phone.submit({ type: 'changeSettings', change: { minutesNeeded: MINUTES_NEEDED } });
      await life.phone.wake();
    },

    /** The background task runs each noon, also in an absence: the phone holds only the next warning. */
    async daily(life) {
      const { dice, phone, today } = life;
      for (const last = after(today, BOOKED_DAYS); nextDate <= last; nextDate = after(nextDate, 1))
        work.published.set(nextDate, anyEntry(life));
      if (dice.chance(0.15)) {
        work.published.set(after(today, dice.between(1, 3)), dice.oneOf(['flight', 'lunch'] as const));
        life.count('changes to a calendar');
      }
      noticesAtNoon = new Set(phone.calendars.earlyNotices.notified);
      await work.sync();
    },

    /** Only their own tap changes their wishes, so an alarm that moves by itself is a wrong one. */
    async atBedtime(life, tomorrow) {
      const start = earlyStartOn(tomorrow, life);
      if (start !== undefined) {
        judgeWarning(life, tomorrow, start);
        if (!life.isAbsent && life.dice.chance(0.8)) await heedWarning(life, tomorrow, start);
      }
      if (life.dice.chance(0.02)) await work.changeAtNight(tomorrow, 'flight');
    },
  };
}

export const FLYER: Person = {
  name: 'early flights',
  from: '2027-01-16',
  zones: [ZONE],
  bedtime: 21 * 60,
  contexts: [{ ...A, weekdayWake: { 6: 510, 7: 'off' } }, B],
  rules: [
    otherwise('A'),
    rule({ type: 'monthlyWeekends', contextIds: ['B'], ordinals: [1], weekdays: [6, 7] }),
  ],
  calendar: [
    ['A', daily('2027-01-01')],
    ['B', stays(recurring('2027-01-01', { freq: RRule.MONTHLY, byweekday: RRule.FR.nth(1) }), 2)],
  ],
  habits,
};
