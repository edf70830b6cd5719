// 2-2-5-5, with early, late and off days from a work calendar that is published six weeks ahead.
import { RRule } from 'rrule';

import { A, B, dayKind, givingKinds, otherwise, rule } from '../examples';
import { allDay, linked, timed } from '../fakes/FakeCalendars';
import { after } from './dates';
import type { Life } from './life';
import { daily, fortnightly } from './people';
import type { Habits, Person } from './person';
import { WorkCalendar } from './workCalendar';

const { MO, TU, WE, SA, SU } = RRule;
const ZONE = 'America/Denver';
const PUBLISHED_DAYS = 42;
const LONGEST_GAP = 7;

const KINDS = {
  Early: dayKind('shift', 'Early', { A: 300, B: 280 }),
  // At B the children have to be up anyway.
  Late: dayKind('shift', 'Late', { A: 570 }),
  Off: dayKind('shift', 'Off', { A: 'off', B: 450 }),
};

/** Most days off are left blank. */
type Entry = keyof typeof KINDS | 'blank';

function eventsOn(date: string, entry: Entry) {
  const at = (title: string, start: string, end: string) =>
    timed(title, `${date} ${start}`, `${date} ${end}`, ZONE);
  if (entry === 'Early')
    return [at('Early (ward 3)', '06:00', '14:00'), at('Pick up late', '17:00', '17:30')];
  if (entry === 'Late') return [timed('LATE', `${date} 16:00`, `${after(date, 1)} 00:30`, ZONE)];
  return [entry === 'Off' ? allDay('Off', date) : at('Drop off', '08:00', '08:15')];
}

/** A run of shifts and the days off after it, which now and then are too many to be a gap. */
function nextBlock({ dice }: Life): Entry[] {
  const times = (count: number, entry: Entry) => Array<Entry>(count).fill(entry);
  const daysOff = dice.chance(0.15) ? dice.between(6, 10) : dice.between(1, 4);
  return [
    ...times(dice.between(1, 3), 'Early'),
    ...times(dice.between(0, 3), 'Late'),
    ...times(daysOff, dice.chance(0.25) ? 'Off' : 'blank'),
  ];
}

function habits(): Habits {
  let work: WorkCalendar<Entry>;
  let [nextDate, coming]: [string, Entry[]] = ['', []];

  const anyEntry = ({ dice }: Life) => dice.oneOf<Entry>(['Early', 'Late', 'Off', 'blank']);

  function publish(life: Life) {
    for (const last = after(life.today, PUBLISHED_DAYS); nextDate <= last; nextDate = after(nextDate, 1)) {
      if (coming.length === 0) coming = nextBlock(life);
      work.published.set(nextDate, coming.shift() ?? 'blank');
    }
  }

  /** The kinds of the days from today on. A blank one is off only in a short gap between two that are not. */
  function learn({ wishes, today }: Life) {
    const dates = Array.from({ length: 1 + LONGEST_GAP + PUBLISHED_DAYS + 1 }, (_, index) =>
      after(today, index - LONGEST_GAP),
    );
    const entries = dates.map((date) => work.known.get(date) ?? 'blank');
    dates.forEach((date, index) => {
      if (date < today) return;
      const entry = entries[index] ?? 'blank';
      const before = entries.findLastIndex((each, at) => at < index && each !== 'blank');
      const next = entries.findIndex((each, at) => at > index && each !== 'blank');
      const isInGap = before !== -1 && next !== -1 && next - before - 1 <= LONGEST_GAP;
      wishes.kinds.set(date, entry !== 'blank' ? [KINDS[entry]] : isInGap ? [KINDS.Off] : []);
    });
  }

  return {
    async setUp(life) {
      work = new WorkCalendar(life, eventsOn);
      nextDate = after(life.today, 1);
      const calendarSourceId = await work.connect();
      for (const id of Object.keys(KINDS)) {
        const link = givingKinds(linked(id, { calendarSourceId, keyword: id }));
        await life.phone.submit({ type: 'saveRule', rule: link });
      }
      await life.phone.wake();
    },

    /** The background task runs at noon, except in an absence. */
    async daily(life) {
      const { dice, today } = life;
      publish(life);
      if (dice.chance(0.15)) {
        work.published.set(after(today, dice.chance(0.3) ? 1 : dice.between(2, 14)), anyEntry(life));
        life.count('changes to a calendar');
      }
      if (!life.isAbsent && (await work.sync())) learn(life);
    },

    /** An alarm that they went to sleep with stays, as a question. A morning without one may gain one. */
    async atBedtime(life, tomorrow) {
      const { wishes } = life;
      if (life.isAbsent || !life.dice.chance(0.06)) return;
      const was = wishes.on(tomorrow);
      if (await work.changeAtNight(tomorrow, anyEntry(life))) learn(life);
      if (was.minutes === null || wishes.on(tomorrow).minutes === was.minutes) return;
      wishes.sleptOn.set(tomorrow, { ...was, source: null });
      life.count('alarms kept against a change at night');
    },
  };
}

export const SHIFT_WORKER: Person = {
  name: 'shifts over 2-2-5-5',
  from: '2027-01-16',
  zones: [ZONE],
  bedtime: 21 * 60,
  contexts: [{ ...A, weekdayWake: { 6: 'off', 7: 'off' } }, B],
  rules: [
    rule({ type: 'cycle', anchorDate: '2027-01-05', contextIds: [...'AABBAAAAABBBBB'] }),
    givingKinds(otherwise(KINDS.Off.id)),
  ],
  // Monday and Tuesday nights at A, the next two at B, and the weekends in turn.
  calendar: [
    ['B', daily('2027-01-05')],
    ['A', fortnightly('2027-01-05', [TU, WE, SA, SU, MO], TU)],
    ['A', fortnightly('2027-01-12', [TU, WE], TU)],
  ],
  kinds: Object.values(KINDS).map((kind) => [kind, []]),
  habits,
};
