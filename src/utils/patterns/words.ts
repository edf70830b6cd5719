// A saved pattern in words, for its row in the schedule.
import { plural, t } from '@lingui/core/macro';

import { longWeekday, shortDate } from '../format/dates';
import { addDays, daysBetween } from '../planning/days';
import { planMornings } from '../planning/planMorning';
import { MAX_CYCLE_DAYS } from '../planning/ruleTypes/cycle';
import type { Context } from '../planning/types';
import { inMyCalendar, mostlyOnePlace, paintMyOwn } from './catalogue';
import type { SavedPattern } from './recognise';
import { weekendsOfTheMonth } from './weekends';

/** The next night, from today's on, on which the pattern alone changes place. */
export function nextHandover(
  { rules, from, until, isScheduled }: SavedPattern,
  contexts: Context[],
  today: string,
) {
  const start = isScheduled ? from : today;
  const plans = planMornings(start, MAX_CYCLE_DAYS + 1, {
    contexts,
    rules: rules.filter(({ type }) => type !== 'calendar'),
    decisions: [],
  });
  const nights = plans.findIndex(({ contextId }, day) => {
    const next = plans[day + 1]?.contextId;
    return contextId && next && next !== contextId;
  });
  const night = addDays(start, nights);
  return nights === -1 || (until && night >= until)
    ? null
    : { night, contextId: plans[nights + 1]?.contextId };
}

export function patternTitle({ pattern, rules: [rule], answers }: SavedPattern): string {
  const count = rule?.contextIds.length ?? 0;
  if (pattern === paintMyOwn) return plural(count, { one: 'My own # night', other: 'My own # nights' });
  if (pattern !== weekendsOfTheMonth) return pattern.name();
  return answers.weekends?.startsWith('135') ? t`1st, 3rd and 5th weekends` : t`2nd and 4th weekends`;
}

function whatComesNext(saved: SavedPattern, contexts: Context[], today: string) {
  if (saved.rules.some(({ contextIds }) => contextIds.includes(null)))
    return t`One of its places was deleted, so the app will ask`;
  const place = contexts.find(({ id }) => id === saved.answers.first)?.name ?? '';
  if (saved.pattern === mostlyOnePlace || saved.pattern === inMyCalendar) return t`Usual place: ${place}`;
  const night = !saved.isScheduled && nextHandover(saved, contexts, today)?.night;
  if (!night) return null;
  if (night === today) return t`Next handover this evening`;
  const [weekday, date] = [longWeekday(night), shortDate(night)];
  return daysBetween(today, night) < 7
    ? t`Next handover on ${weekday} evening`
    : t`Next handover on the evening of ${date}`;
}

const startWords = (date: string) => t`From the morning of ${date}`;
const endWords = (date: string) => t`Until ${date}`;

/** Its start if it is scheduled, its next handover or usual place, and its end. */
export const patternDetail = (saved: SavedPattern, contexts: Context[], today: string) =>
  [
    saved.isScheduled && startWords(shortDate(saved.from)),
    whatComesNext(saved, contexts, today),
    saved.until && endWords(shortDate(saved.until)),
  ]
    .filter(Boolean)
    .join(' · ');
