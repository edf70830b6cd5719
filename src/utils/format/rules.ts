import { weekdayBefore, weekdayOfDate } from '../planning/days';
import { hasLink } from '../planning/links';
import type { Loss, RuleMark } from '../planning/ruleOrder';
import { type Break, isBreak } from '../planning/ruleTypes';
import { cycleReason } from '../planning/ruleTypes/cycle';
import { formatTime } from '../planning/time';
import type { AllDayMeaning, Context, RangeRepeat, Rule, RuleOf, RuleType } from '../planning/types';
import type { LinkMark } from '../planning/votes';
import { calendarName } from './calendars';
import { counted, dateSpan, fullDate, weekdayName } from './dates';
import { cycleWords } from './reasons';
import { nightsBefore, nightsByPlace } from './ruleNights';

export const RULE_MARKS: Record<RuleMark, string> = {
  off: 'Switched off',
  ended: 'Does nothing: its dates are past',
  noMorning: 'Does nothing: none of its days comes between its dates',
  hidden: 'Never wins: other rules cover all its mornings',
  unassigned: 'Its place was deleted, so the app will ask',
  unassignedBreak: 'Its place was deleted. The break still applies, without a place',
};

export const LINK_MARKS: Record<LinkMark, string> = {
  noCalendar: 'No calendar is connected for its link, so the link marks nothing',
  unread: 'Its calendar has not been read yet',
  needsMeaning: 'All-day events match. Choose what they mean, or their first and last mornings will ask',
  noMatch: 'No event in the coming year matches its link',
};

export const MEANING_NAMES: Record<AllDayMeaning, string> = {
  mornings: 'Those mornings',
  nights: 'Those nights',
  handovers: 'Between handovers',
};

/** Which events the rule's link reads. It has the keyword, so it is for the schedule alone. */
export function linkInWords(rule: Rule, sources: { id: string; title: string }[]): string | null {
  if (!hasLink(rule)) return null;
  const { calendarSourceId, keyword, allDay } = rule;
  const source = sources.find(({ id }) => id === calendarSourceId);
  const calendar = source
    ? calendarName(source)
    : calendarSourceId
      ? 'a disconnected calendar'
      : 'any calendar';
  const events = keyword ? `“${keyword}” in ${calendar}` : `Every event in ${calendar}`;
  return allDay ? `${events} · All-day: ${MEANING_NAMES[allDay].toLowerCase()}` : events;
}

export const REPEAT_NAMES: Record<RangeRepeat, string> = {
  yearly: 'Every year',
  evenYears: 'Even years',
  oddYears: 'Odd years',
};

export const RULE_TYPE_WORDS: Record<RuleType, { name: string; help: string }> = {
  dateRange: { name: 'Break', help: 'Dates with another place, another time or no alarm' },
  calendar: { name: 'Calendar link', help: 'Events in your calendar say where you sleep' },
  weekdays: { name: 'Days of the week', help: 'The same nights every week' },
  alternatingWeeks: { name: 'Alternating weeks', help: 'Places take turns, a week at a time' },
  monthlyWeekends: { name: 'Monthly weekends', help: 'Such as the 1st and 3rd of each month' },
  weekParity: { name: 'Odd and even weeks', help: 'By the week’s number in the calendar' },
  cycle: { name: 'Cycle', help: 'Any run of 2 to 84 nights that repeats' },
  otherwise: { name: 'Usual place', help: 'Every night that no other rule covers' },
};

export const ordinalName = (ordinal: number) => `${ordinal}${['st', 'nd', 'rd'][ordinal - 1] ?? 'th'}`;

const weekendsInWords = (ordinals: number[]) =>
  `${ordinals
    .map(ordinalName)
    .join(', ')
    .replace(/, (?=\w+$)/, ' and ')} weekends`;

/** Which nights it covers, without its places and dates. */
export function ruleTitle(rule: Rule): string {
  switch (rule.type) {
    case 'alternatingWeeks':
      return rule.weekdays?.length && rule.weekdays.length < 7
        ? `Alternating weeks: ${nightsBefore(rule.weekdays)}`
        : `Alternating weeks, from ${weekdayName(weekdayBefore(weekdayOfDate(rule.anchorDate)))} night`;
    case 'weekdays':
      return nightsBefore(rule.weekdays);
    case 'cycle':
      return cycleWords(cycleReason(rule.contextIds));
    case 'monthlyWeekends':
      return weekendsInWords(rule.ordinals);
    case 'weekParity':
      return `Odd and even weeks, from ${weekdayName(rule.handoverWeekday)} night`;
    case 'dateRange':
      return rule.name ?? 'Break';
    case 'otherwise':
      return 'Usual place';
    case 'calendar':
      return 'Calendar events';
  }
}

function datesOf({ startDate, endDate }: Rule) {
  if (startDate && endDate) return dateSpan(startDate, endDate);
  return startDate ? `From ${fullDate(startDate)}` : endDate && `Until ${fullDate(endDate)}`;
}

function alarmOf({ wake, keepsLater }: Break, hour12: boolean) {
  if (wake === 'off') return 'No alarm';
  const time = formatTime(wake, hour12);
  return keepsLater ? `Wake at ${time}, or later where that is usual` : `Wake at ${time}`;
}

/** How its dates repeat, and what rings if it is a break. */
const repeatAndAlarm = (rule: Rule, hour12: boolean) => [
  'repeat' in rule && rule.repeat && REPEAT_NAMES[rule.repeat],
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
export const replacementInWords = (replacement: Rule) =>
  replacement.startDate
    ? `Replaced by “${ruleTitle(replacement)}” from ${fullDate(replacement.startDate)}`
    : `Replaced by “${ruleTitle(replacement)}”`;

const LOSSES_NAMED = 2;

function named(rule: Rule) {
  const dates = rule.type === 'dateRange' ? `, ${datesOf(rule)}` : '';
  return `“${ruleTitle(rule)}${dates}”`;
}

/** Which rule loses how many mornings of a year to which, from the side of the rule being edited. */
export function lossesInWords(losses: Loss[], ruleId: string): string {
  const sentences = [...losses]
    .sort((a, b) => b.mornings - a.mornings)
    .slice(0, LOSSES_NAMED)
    .map(({ winner, loser, mornings }) =>
      winner.id === ruleId
        ? `Takes ${counted(mornings, 'morning')} from ${named(loser)}.`
        : `Loses ${counted(mornings, 'morning')} to ${named(winner)}.`,
    );
  const more = losses.length - LOSSES_NAMED;
  return [...sentences, more > 0 && `It meets ${counted(more, 'other rule')} too.`].filter(Boolean).join(' ');
}
