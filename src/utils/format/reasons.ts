// Home's one line on why a morning does what it does. It is at most 80 characters, with the longest names.
import { weekdayName } from './dates';
import { dayKindOf, ringMinutes } from '../planning/plans';
import type { CycleName, Reason } from '../planning/reasons';
import { formatTime } from '../planning/time';
import type { Context, Plan } from '../planning/types';

export const ALARM_KEPT = 'Alarm kept: your change comes too late for this morning';

const CYCLES: Record<CycleName, string> = {
  '2-2-3': 'Your 2-2-3 pattern',
  '2-2-5-5': 'Your 2-2-5-5 pattern',
  '3-4-4-3': 'Your 3-4-4-3 pattern',
  weekOnWeekOff: 'Your week on, week off pattern',
  everyOtherWeekend: 'Your every other weekend pattern',
};

export const cycleWords = ({ name, nights }: Extract<Reason, { code: 'cycle' }>) =>
  name ? CYCLES[name] : `Your ${nights}-night pattern`;

interface Values {
  place: string | undefined;
  /** Null for no alarm. */
  time: string | null;
  candidates: string[];
  dayKind: string;
}

function wordsOf(reason: Reason, values: Values): string {
  const { place, time, candidates } = values;
  const [first, second] = candidates;
  switch (reason.code) {
    case 'weekdays':
      return `Your usual ${weekdayName(reason.weekday)}`;
    case 'alternatingWeeks':
      return 'Your alternating weeks';
    case 'cycle':
      return cycleWords(reason);
    case 'monthlyWeekends':
      return 'One of your weekends of the month';
    case 'weekParity':
      return 'Your odd and even weeks';
    case 'dateRange':
      return 'One of your date ranges';
    case 'otherwise':
      return 'Your usual place';
    case 'calendar':
      return 'From a calendar event';
    case 'ruleAndEvent':
      return `${wordsOf(reason.rule, values)}, and a calendar event`;
    case 'dayOff':
      return `${weekdayName(reason.weekday)}s are off`;
    case 'dayKind':
      return values.dayKind;
    case 'inBreak':
      return 'You are on a break';
    case 'laterInBreak':
      return 'Your break leaves later mornings as they are';
    case 'changed':
      if (time === null) return `You changed this: ${place}, no alarm`;
      return place === undefined ? `You changed this: ${time}` : `You changed this: ${place} at ${time}`;
    case 'answered':
      // Home names the place just above.
      return place === undefined ? `You answered: ${time}` : 'You answered this';
    case 'answeredNoAlarm':
      return 'You answered: no alarm';
    case 'skipped':
      return 'You skipped this alarm';
    case 'alarmKept':
      return ALARM_KEPT;
    case 'noRule':
      return 'No rule covers this date';
    case 'placeDeleted':
      return 'The place for this date was deleted';
    case 'calendarUnread':
      return 'A linked calendar has not been read yet';
    case 'ruleAgainstEvent':
      return `Rule says ${first}, calendar event says ${second}`;
    case 'usualAgainstEvent':
      return `Usually ${first}, calendar event says ${second}`;
    case 'eventsDisagree':
      return candidates.length > 2
        ? 'Calendar events point to all three places'
        : `Calendar events say ${first} and ${second}`;
    case 'unsureEvent':
      return `A calendar event may mean ${first}`;
    case 'calendarMoved':
      return `Calendar changed from ${first} to ${second}`;
    case 'calendarChanged':
      return 'Your calendar changed';
  }
}

export function reasonWords(plan: Plan, { contexts, hour12 }: { contexts: Context[]; hour12?: boolean }) {
  const nameOf = (contextId: string | null) => contexts.find(({ id }) => id === contextId)?.name;
  const minutes = ringMinutes(plan);
  return wordsOf(plan.reason, {
    place: nameOf(plan.contextId),
    time: minutes === null ? null : formatTime(minutes, hour12),
    candidates: plan.candidates?.flatMap((id) => nameOf(id) ?? []) ?? [],
    dayKind: dayKindOf(plan)?.name ?? '',
  });
}
