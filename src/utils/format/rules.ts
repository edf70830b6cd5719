import { breakWake, kindOf } from '../planning/kinds';
import type { Loss, RuleMark } from '../planning/ruleOrder';
import { formatTime } from '../planning/time';
import type { RangeRepeat, Rule } from '../planning/types';
import { counted, dateSpan, fullDate } from './dates';

export const RULE_MARKS: Record<RuleMark, string> = {
  off: 'Switched off',
  ended: 'Ended: its dates are past',
  hidden: 'Never wins: the rules above cover all its mornings',
  unassigned: 'Its place was deleted, so the app will ask',
};

export const REPEAT_NAMES: Record<RangeRepeat, string> = {
  yearly: 'Every year',
  evenYears: 'Even years',
  oddYears: 'Odd years',
};

export const ruleTitle = (rule: Rule) => kindOf(rule).describe(rule);

function datesOf({ startDate, endDate }: Rule) {
  if (startDate && endDate) return dateSpan(startDate, endDate);
  return startDate ? `From ${fullDate(startDate)}` : endDate && `Until ${fullDate(endDate)}`;
}

/** Its dates, how they repeat, and what rings if it is a break. */
export function ruleDetail(rule: Rule, hour12: boolean): string {
  const wake = breakWake(rule);
  const alarm = wake === 'off' ? 'No alarm' : wake !== null && `Wake at ${formatTime(wake, hour12)}`;
  const repeat = 'repeat' in rule && rule.repeat && REPEAT_NAMES[rule.repeat];
  return [datesOf(rule), repeat, alarm].filter(Boolean).join(' · ');
}

const LOSSES_NAMED = 2;

function named(rule: Rule) {
  const dates = kindOf(rule).tier === 'range' ? `, ${datesOf(rule)}` : '';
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
