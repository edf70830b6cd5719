// What the grid of mornings says of each date.
import { t } from '@lingui/core/macro';

import type { NamesByDate } from '../holidays';
import { addDays, modulo, weekdayOfDate } from '../planning/days';
import { contextIdOf, dayKindOf, ringMinutes } from '../planning/plans';
import { formatTime, timeParts } from '../planning/time';
import type { Context, ContextColour, DayKind, DayKindSort, Plan } from '../planning/types';
import { longDate, shortWeekdayName } from './dates';

/** What a band can stand for. */
export type Place = Pick<Context, 'id' | 'name' | 'colour'>;

/** A morning that is only being painted has no time yet. */
export type GridMorning = Plan | Pick<Plan, 'contextId'>;

export interface CellStyle {
  contexts: Place[];
  hour12: boolean;
  /** The ticked public holidays. */
  holidays?: NamesByDate;
  /** Seven mornings from any weekday, so each names its weekday instead of its date. */
  isStrip?: boolean;
  /** In limited mode: the mornings after this date are marked as not armed yet. */
  armThrough?: string | null;
  /** The dates with an early event. */
  earlyDates?: string[];
}

/** All that the grid shows of a plan. Two plans that differ only in their reasons look the same. */
export interface Outline {
  /** The morning's place, or the places that its question is between. */
  placeIds: string[];
  asks: boolean;
  /** Null for no alarm, and absent where there is no time to show. */
  minutes?: number | null;
  isChanged: boolean;
  dayKind?: Pick<DayKind, 'name' | 'sort'>;
}

export function outlineOf(plan: GridMorning): Outline {
  if (!('kind' in plan))
    return { placeIds: plan.contextId ? [plan.contextId] : [], asks: false, isChanged: false };
  const [id, asks] = [contextIdOf(plan), plan.kind === 'ask'];
  return {
    placeIds: asks ? (plan.candidates ?? []) : id === null ? [] : [id],
    asks,
    minutes: ringMinutes(plan),
    isChanged: plan.source !== 'auto',
    dayKind: dayKindOf(plan),
  };
}

export const placesOf = ({ placeIds }: Outline, contexts: Place[]) =>
  placeIds.flatMap((id) => contexts.find((context) => context.id === id) ?? []);

export const eitherOf = (places: Place[]) =>
  places.reduce((first, { name: second }) => (first ? t`${first} or ${second}` : second), '');

/** What the corner of a date can show. */
export type Mark = 'unarmed' | 'early' | DayKindSort;

export interface CellWords {
  day: string;
  time: string;
  spoken: string;
  colour: ContextColour | null;
  asks: boolean;
  rings: boolean;
  isChanged: boolean;
  /** The most pressing, if it has several. */
  mark: Mark | null;
  isTwelveHour: boolean;
}

function shortTime(minutes: number, hour12: boolean) {
  const { digits, period } = timeParts(minutes, hour12);
  return digits + (period?.charAt(0).toLowerCase() ?? '');
}

const silentWord = (asks: boolean) =>
  asks
    ? t({ message: 'ask', context: 'grid cell', comment: 'This morning will ask. At most 5 letters' })
    : t({ message: 'off', context: 'grid cell', comment: 'No alarm. At most 5 letters' });

function spokenOutcome({ asks, minutes }: Outline, hour12: boolean): string {
  if (minutes === undefined) return '';
  const time = minutes === null ? null : formatTime(minutes, hour12);
  if (asks) return time ? t`will ask, and rings at ${time} unless you answer` : t`will ask`;
  return time ?? t`no alarm`;
}

/** As "06:15", "no alarm" or "will ask". */
export const outcomeWords = (plan: Plan, hour12: boolean) => spokenOutcome(outlineOf(plan), hour12);

export function cellWords(date: string, morning: Outline, style: CellStyle): CellWords {
  const { asks, minutes, isChanged, dayKind } = morning;
  const isEarly = style.earlyDates?.includes(date);
  const places = placesOf(morning, style.contexts);
  const isUnarmed = minutes !== null && date > (style.armThrough ?? date);

  return {
    day: style.isStrip ? shortWeekdayName(weekdayOfDate(date)) : String(Number(date.slice(8))),
    time: minutes === undefined ? '' : minutes === null ? silentWord(asks) : shortTime(minutes, style.hour12),
    spoken: [
      longDate(date),
      eitherOf(places),
      spokenOutcome(morning, style.hour12),
      dayKind?.name,
      isEarly && t`early event`,
      isChanged && t`changed`,
      ...(style.holidays?.[date] ?? []),
      isUnarmed && t`not armed yet`,
    ]
      .filter(Boolean)
      .join(', '),
    colour: asks ? null : (places[0]?.colour ?? null),
    asks,
    rings: minutes !== null,
    isChanged,
    mark: isUnarmed ? 'unarmed' : isEarly ? 'early' : (dayKind?.sort ?? null),
    isTwelveHour: style.hour12,
  };
}

/** Seven mornings from `start`. Null where the grid has none. */
export interface Week<Morning = GridMorning> {
  start: string;
  mornings: (Morning | null)[];
  /** The morning after the last of them, whose night begins in this week. */
  after?: Morning;
}

/** The days of its week that come before the date. */
export const daysIntoWeek = (date: string, firstWeekday: number) =>
  modulo(weekdayOfDate(date) - firstWeekday, 7);

export function weeksOf(
  from: string,
  plans: GridMorning[],
  firstWeekday: number,
  after?: GridMorning,
): Week[] {
  const lead = daysIntoWeek(from, firstWeekday);
  return Array.from({ length: Math.ceil((lead + plans.length) / 7) }, (_, week) => ({
    start: addDays(from, week * 7 - lead),
    mornings: [0, 1, 2, 3, 4, 5, 6].map((day) => plans[week * 7 + day - lead] ?? null),
    after: plans[week * 7 + 7 - lead] ?? after,
  }));
}
