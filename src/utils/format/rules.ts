import { plural, t } from '@lingui/core/macro';

import { weekdayBefore, weekdayOfDate } from '../planning/days';
import { hasLink } from '../planning/links';
import type { Loss, RuleMark } from '../planning/ruleOrder';
import { type Break, isBreak } from '../planning/ruleTypes';
import { cycleReason } from '../planning/ruleTypes/cycle';
import { formatTime } from '../planning/time';
import type { AllDayMeaning, Context, RangeRepeat, Rule, RuleOf, RuleType } from '../planning/types';
import type { LinkMark } from '../planning/votes';
import { calendarName } from './calendars';
import { dateSpan, fullDate, weekdayName } from './dates';
import { cycleWords } from './reasons';
import { nightsBefore, nightsByPlace } from './ruleNights';

export const ruleMarkWords = (mark: RuleMark): string =>
  ({
    off: t`Switched off`,
    ended: t`Does nothing: its dates are past`,
    noMorning: t`Does nothing: none of its days comes between its dates`,
    hidden: t`Never wins: other rules cover all its mornings`,
    unassigned: t`Its place was deleted, so the app will ask`,
    unassignedBreak: t`Its place was deleted. The break still applies, without a place`,
  })[mark];

export const linkMarkWords = (mark: LinkMark): string =>
  ({
    noCalendar: t`No calendar is connected for its link, so the link marks nothing`,
    unread: t`Its calendar has not been read yet`,
    needsMeaning: t`All-day events match. Choose what they mean, or their first and last mornings will ask`,
    noMatch: t`No event in the coming year matches its link`,
  })[mark];

export const meaningName = (meaning: AllDayMeaning): string =>
  ({
    mornings: t`Those mornings`,
    nights: t`Those nights`,
    handovers: t`Between handovers`,
  })[meaning];

const allDayWords = (meaning: AllDayMeaning): string =>
  ({
    mornings: t`All-day: those mornings`,
    nights: t`All-day: those nights`,
    handovers: t`All-day: between handovers`,
  })[meaning];

function eventsIn(calendar: string, keyword: string | null | undefined) {
  return keyword ? t`“${keyword}” in ${calendar}` : t`Every event in ${calendar}`;
}

function eventsWithoutCalendar({ calendarSourceId, keyword }: Rule) {
  if (!keyword) return t`Every event in a disconnected calendar`;
  return calendarSourceId ? t`“${keyword}” in a disconnected calendar` : t`“${keyword}” in any calendar`;
}

/** Which events the rule's link reads. It has the keyword, so it is for the schedule alone. */
export function linkInWords(rule: Rule, sources: { id: string; title: string }[]): string | null {
  if (!hasLink(rule)) return null;
  const { calendarSourceId, keyword, allDay } = rule;
  const source = sources.find(({ id }) => id === calendarSourceId);
  const events = source ? eventsIn(calendarName(source), keyword) : eventsWithoutCalendar(rule);
  return allDay ? `${events} · ${allDayWords(allDay)}` : events;
}

export const repeatName = (repeat: RangeRepeat): string =>
  ({
    yearly: t`Every year`,
    evenYears: t`Even years`,
    oddYears: t`Odd years`,
  })[repeat];

export const ruleTypeWords = (): Record<RuleType, { name: string; help: string }> => ({
  dateRange: {
    name: t({ message: 'Break', comment: 'Noun: days off or away, such as a vacation' }),
    help: t`Dates with another place, another time or no alarm`,
  },
  calendar: { name: t`Calendar link`, help: t`Events in your calendar say where you sleep` },
  weekdays: { name: t`Days of the week`, help: t`The same nights every week` },
  alternatingWeeks: { name: t`Alternating weeks`, help: t`Places take turns, a week at a time` },
  monthlyWeekends: { name: t`Monthly weekends`, help: t`Such as the 1st and 3rd of each month` },
  weekParity: { name: t`Odd and even weeks`, help: t`By the week’s number in the calendar` },
  cycle: {
    name: t({ message: 'Cycle', comment: 'Noun: a run of nights that repeats' }),
    help: t`Any run of 2 to 84 nights that repeats`,
  },
  otherwise: { name: t`Usual place`, help: t`Every night that no other rule covers` },
});

export const ordinalName = (ordinal: number) =>
  [
    t({ message: '1st', comment: 'Which weekend of the month, as are 2nd to 5th' }),
    t`2nd`,
    t`3rd`,
    t`4th`,
    t`5th`,
  ][ordinal - 1] ?? '';

function weekendsInWords(ordinals: number[]) {
  const names = ordinals.map(ordinalName);
  const [ordinal = '', others] = [names.at(-1), names.slice(0, -1).join(', ')];
  return others
    ? t({ message: `${others} and ${ordinal} weekends`, comment: 'As “1st, 3rd and 5th weekends”' })
    : t({ message: `${ordinal} weekends`, comment: 'As “2nd weekends”: that of every month' });
}

function alternatingTitle({ weekdays, anchorDate }: RuleOf<'alternatingWeeks'>) {
  if (weekdays?.length && weekdays.length < 7) {
    const nights = nightsBefore(weekdays);
    return t({ message: `Alternating weeks: ${nights}`, comment: 'nights is as “Sun–Thu nights”' });
  }
  const weekday = weekdayName(weekdayBefore(weekdayOfDate(anchorDate)));
  return t`Alternating weeks, from ${weekday} night`;
}

const parityTitle = (weekday: string) => t`Odd and even weeks, from ${weekday} night`;

/** Which nights it covers, without its places and dates. */
export function ruleTitle(rule: Rule): string {
  switch (rule.type) {
    case 'alternatingWeeks':
      return alternatingTitle(rule);
    case 'weekdays':
      return nightsBefore(rule.weekdays);
    case 'cycle':
      return cycleWords(cycleReason(rule.contextIds));
    case 'monthlyWeekends':
      return weekendsInWords(rule.ordinals);
    case 'weekParity':
      return parityTitle(weekdayName(rule.handoverWeekday));
    case 'dateRange':
      return rule.name ?? t({ message: 'Break', comment: 'Noun: days off or away, such as a vacation' });
    case 'otherwise':
      return t`Usual place`;
    case 'calendar':
      return t`Calendar events`;
  }
}

function datesOf({ startDate, endDate }: Rule) {
  if (startDate && endDate) return dateSpan(startDate, endDate);
  const end = startDate ?? endDate;
  if (!end) return null;
  const date = fullDate(end);
  return startDate ? t`From ${date}` : t`Until ${date}`;
}

function alarmOf({ wake, keepsLater }: Break, hour12: boolean) {
  if (wake === 'off') return t`No alarm`;
  const time = formatTime(wake, hour12);
  return keepsLater ? t`Wake at ${time}, or later where that is usual` : t`Wake at ${time}`;
}

/** How its dates repeat, and what rings if it is a break. */
const repeatAndAlarm = (rule: Rule, hour12: boolean) => [
  'repeat' in rule && rule.repeat && repeatName(rule.repeat),
  isBreak(rule) && alarmOf(rule, hour12),
];

const listed = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

/** What stands under the rule's title. */
export const ruleDetail = (rule: Rule, hour12: boolean) =>
  listed([datesOf(rule), ...repeatAndAlarm(rule, hour12)]);

/** What stands under a range's dates. */
export const rangeDetail = (range: RuleOf<'dateRange'>, hour12: boolean) =>
  listed([range.name, ...repeatAndAlarm(range, hour12)]);

interface Setting {
  contexts: Context[];
  calendarSources: { id: string; title: string }[];
  hour12: boolean;
}

/** All that tells one rule from another. */
export const ruleInALine = (rule: Rule, from: string, { contexts, calendarSources, hour12 }: Setting) =>
  listed([
    ruleTitle(rule),
    ruleDetail(rule, hour12),
    ...nightsByPlace(rule, from).flatMap(({ contextId, nights }) => [
      contexts.find(({ id }) => id === contextId)?.name,
      nights,
    ]),
    linkInWords(rule, calendarSources),
  ]);

/** For a rule that this one, of a later pattern, replaces. */
export function replacementInWords(replacement: Rule) {
  const title = ruleTitle(replacement);
  const date = replacement.startDate && fullDate(replacement.startDate);
  return date ? t`Replaced by “${title}” from ${date}` : t`Replaced by “${title}”`;
}

const LOSSES_NAMED = 2;

function lossWords({ winner, loser, mornings: count }: Loss, ruleId: string) {
  const other = winner.id === ruleId ? loser : winner;
  const title = other.type === 'dateRange' ? `${ruleTitle(other)}, ${datesOf(other)}` : ruleTitle(other);
  return other === loser
    ? plural(count, { one: `Takes # morning from “${title}”.`, other: `Takes # mornings from “${title}”.` })
    : plural(count, { one: `Loses # morning to “${title}”.`, other: `Loses # mornings to “${title}”.` });
}

/** Which rule loses how many mornings of a year to which, from the side of the rule being edited. */
export function lossesInWords(losses: Loss[], ruleId: string): string {
  const sentences = [...losses]
    .sort((a, b) => b.mornings - a.mornings)
    .slice(0, LOSSES_NAMED)
    .map((loss) => lossWords(loss, ruleId));
  const count = losses.length - LOSSES_NAMED;
  return [
    ...sentences,
    count > 0 && plural(count, { one: 'It meets # other rule too.', other: 'It meets # other rules too.' }),
  ]
    .filter(Boolean)
    .join(' ');
}
