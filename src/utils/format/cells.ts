// What the grid of mornings says.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { addDays, modulo, shortWeekdayName, weekdayOfDate } from '../planning/days';
import { contextIdOf, ringMinutes } from '../planning/plans';
import { formatTime, timeParts } from '../planning/time';
import type { Context, ContextColour, Plan } from '../planning/types';
import { capitalise, longDate } from './dates';

const SMALL_WORDS = /^((with|the|on|my|at|in) )+(?=\S)/i;

/** Two characters for each context, which tell them apart without their colours. */
export function initialsOf(contexts: Context[]): Record<string, string> {
  const letters = contexts.map(({ name }) => [
    ...splitGraphemes(name.replace(SMALL_WORDS, '').replaceAll(' ', '')),
  ]);
  const pairs = letters.map(([first = '', second = '']) => capitalise(first + second));
  const isShared = (pair: string | undefined) => pairs.filter((other) => other === pair).length > 1;
  return Object.fromEntries(
    contexts.map(({ id }, index) => [
      id,
      isShared(pairs[index]) ? `${capitalise(letters[index]?.[0] ?? '')}${index + 1}` : (pairs[index] ?? ''),
    ]),
  );
}

export interface CellStyle {
  /** A strip names weekdays. `nights` dates each cell by the night before its morning, and has no times. */
  variant: 'strip' | 'mornings' | 'nights';
  contexts: Context[];
  initials: Record<string, string>;
  hour12: boolean;
  /** In limited mode: the mornings after this date are marked as not armed yet. */
  armThrough?: string | null;
}

export interface CellWords {
  top: string;
  initials: string;
  bottom: string | null;
  spoken: string;
  colour: ContextColour | null;
  asks: boolean;
  rings: boolean;
  isMarked: boolean;
  isUnarmed: boolean;
}

function shortTime(minutes: number, hour12: boolean) {
  const { digits, period } = timeParts(minutes, hour12);
  return digits + (period?.charAt(0).toLowerCase() ?? '');
}

/** As "06:15", "no alarm" or "will ask". */
export function outcomeWords(plan: Plan, hour12: boolean): string {
  const minutes = ringMinutes(plan);
  const time = minutes === null ? null : formatTime(minutes, hour12);
  if (plan.kind === 'ask') return time ? `will ask, and rings at ${time} unless you answer` : 'will ask';
  return time ?? 'no alarm';
}

export function cellWords(date: string, plan: Plan, style: CellStyle, marked?: boolean): CellWords {
  const { variant, hour12 } = style;
  const context = style.contexts.find(({ id }) => id === contextIdOf(plan));
  const shown = variant === 'nights' ? addDays(date, -1) : date;
  const minutes = ringMinutes(plan);
  const asks = plan.kind === 'ask';
  const isMarked = marked ?? plan.source !== 'auto';
  const day = variant === 'nights' ? `Night of ${longDate(shown)}` : longDate(date);
  const between = asks
    ? plan.candidates?.map((id) => style.contexts.find((each) => each.id === id)?.name)
    : undefined;
  const isUnarmed = minutes !== null && date > (style.armThrough ?? date);
  const silent = asks ? 'ask' : 'off';
  return {
    top: variant === 'strip' ? shortWeekdayName(weekdayOfDate(date)) : String(Number(shown.slice(8))),
    initials: context ? (style.initials[context.id] ?? '') : asks ? (between ? '?!' : '?') : '–',
    bottom: variant === 'nights' ? null : minutes === null ? silent : shortTime(minutes, hour12),
    spoken: [
      day,
      context?.name ?? between?.join(' or '),
      outcomeWords(plan, hour12),
      isMarked && 'changed',
      isUnarmed && 'not armed yet',
    ]
      .filter(Boolean)
      .join(', '),
    colour: context?.colour ?? null,
    asks,
    rings: minutes !== null,
    isMarked,
    isUnarmed,
  };
}

/** Seven mornings from `start`. Null where the grid has none. */
export interface Week {
  start: string;
  plans: (Plan | null)[];
}

/** The days of its week that come before the date. */
export const daysIntoWeek = (date: string, firstWeekday: number) =>
  modulo(weekdayOfDate(date) - firstWeekday, 7);

export function weeksOf(from: string, plans: Plan[], firstWeekday: number): Week[] {
  const lead = daysIntoWeek(from, firstWeekday);
  return Array.from({ length: Math.ceil((lead + plans.length) / 7) }, (_, week) => ({
    start: addDays(from, week * 7 - lead),
    plans: [0, 1, 2, 3, 4, 5, 6].map((day) => plans[week * 7 + day - lead] ?? null),
  }));
}
