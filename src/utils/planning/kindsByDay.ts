// Which kinds each day has. A day's kinds are the bits of one number, in the order of `dayKinds`.
import { dayNumber } from './days';
import { ALL_DAY, OVERNIGHT, STARTS } from './eventMarks';
import { asItsTypeReads, givesKind } from './kindRules';
import { hasLink } from './links';
import { paint } from './paint';
import { isLast, logicOf } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import {
  type DayKind,
  type LinkMarks,
  MORNINGS_AHEAD,
  type PlanInputs,
  type Rule,
  type RuleType,
} from './types';
import { daysOf, isIn, spanOf } from './votes';

/** A longer gap between two shifts may be a rota that is not yet published. */
export const LONGEST_GAP_DAYS = 7;

/** A night shift from Monday 22:00 is Monday's. A holiday from Friday 15:00 leaves Friday morning alone. */
const EVENT_MARKS = { shift: ALL_DAY | STARTS, holiday: ALL_DAY | OVERNIGHT };

/** The days to which a rule's link gives this kind. */
export function daysLinkedTo({ sort }: DayKind, rule: Rule, links: LinkMarks[]): number[] {
  const span = spanOf(rule);
  return daysOf(rule, links).flatMap(({ day, kinds }) =>
    kinds & EVENT_MARKS[sort] && isIn(day, span) ? day : [],
  );
}

/** Those of the coming year, in order. */
export function comingDaysLinkedTo(dayKind: DayKind, rule: Rule, links: LinkMarks[], from: string) {
  const year: Span = [dayNumber(from), dayNumber(from) + MORNINGS_AHEAD - 1];
  return daysLinkedTo(dayKind, rule, links)
    .filter((day) => isIn(day, year))
    .sort((a, b) => a - b);
}

export const kindsOf = (bits: number, dayKinds: DayKind[]) =>
  dayKinds
    .filter((_, index) => bits & (1 << index))
    .sort((a, b) => Number(b.sort === 'shift') - Number(a.sort === 'shift'));

/** Holidays add up. Among shifts an event beats a rule, and a rule those below it. */
export function kindsByDay(span: Span, inputs: PlanInputs): Int32Array {
  const { dayKinds = [], calendars, publicHolidays, decisions } = inputs;
  const bits = new Map<unknown, number>(dayKinds.map(({ id }, index) => [id, 1 << index]));
  const shifts = dayKinds.reduce((all, { sort }, index) => (sort === 'shift' ? all | (1 << index) : all), 0);
  const rules = inputs.rules
    .filter((rule) => rule.enabled && givesKind(rule))
    .sort((a, b) => a.order - b.order);
  const margin = rules.some(isLast) ? LONGEST_GAP_DAYS : 0;
  const [origin, end] = [span[0] - margin, span[1] + margin];
  const days = new Int32Array(end - origin + 1);

  function mark(marked: number[], bit = 0) {
    for (const day of marked)
      if (day >= origin && day <= end) days[day - origin] = (days[day - origin] ?? 0) | bit;
  }
  function follow(rule: Rule, within: Span) {
    const read = asItsTypeReads(rule);
    for (const part of logicOf<RuleType>(rule).spans(read, within)) {
      const painted = paint([read], part, (_, position) => bits.get(read.contextIds[position]) ?? 0);
      for (let index = 0, at = part[0] - origin; index < painted.length; index++, at++) {
        const bit = painted[index] ?? 0;
        const old = days[at] ?? 0;
        if (!(bit & shifts && old & shifts)) days[at] = old | bit;
      }
    }
  }

  for (const rule of rules.filter(hasLink)) {
    const dayKind = dayKinds.find(({ id }) => id === rule.dayKindIds?.[0]);
    if (dayKind && calendars) mark(daysLinkedTo(dayKind, rule, calendars.links), bits.get(dayKind.id));
  }
  if (publicHolidays) mark(publicHolidays.days, bits.get(publicHolidays.dayKindId));
  for (const rule of rules) if (!isLast(rule)) follow(rule, [origin, end]);
  if (margin === 0) return days;

  const tapped = decisions.filter(({ dayKindId }) => (bits.get(dayKindId) ?? 0) & shifts);
  const tappedDays = new Set(tapped.map(({ date }) => dayNumber(date)));
  let lastShift = -Infinity;
  for (let day = origin; day <= end; day++) {
    if (!((days[day - origin] ?? 0) & shifts) && !tappedDays.has(day)) continue;
    const gap = day - lastShift - 1;
    if (gap > 0 && gap <= LONGEST_GAP_DAYS)
      for (const rule of rules.filter(isLast)) follow(rule, [day - gap, day - 1]);
    lastShift = day;
  }
  return days.subarray(margin, -margin);
}
