// Home's one line on why a morning does what it does. It is at most 80 characters, with the longest names.
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { capitalise, weekdayName } from './dates';
import { dayKindOf, ringMinutes } from '../planning/plans';
import type { CycleName, Reason } from '../planning/reasons';
import { formatTime } from '../planning/time';
import type { Context, Plan } from '../planning/types';

export const alarmKept = () => t`Alarm kept: your change comes too late for this morning`;

const CYCLES: Record<CycleName, MessageDescriptor> = {
  '2-2-3': msg`Your 2-2-3 pattern`,
  '2-2-5-5': msg`Your 2-2-5-5 pattern`,
  '3-4-4-3': msg`Your 3-4-4-3 pattern`,
  weekOnWeekOff: msg`Your week on, week off pattern`,
  everyOtherWeekend: msg`Your every other weekend pattern`,
};

export const cycleWords = ({ name, nights }: Extract<Reason, { code: 'cycle' }>) =>
  name ? t(CYCLES[name]) : t`Your ${nights}-night pattern`;

interface Values {
  place: string | undefined;
  /** Null for no alarm. */
  time: string | null;
  candidates: string[];
  dayKind: string;
}

function wordsOf(reason: Reason, values: Values): string {
  const { place = '', time, candidates } = values;
  const [firstPlace = '', secondPlace = ''] = candidates;
  switch (reason.code) {
    case 'weekdays':
      return t({
        message: `Your usual ${{ weekday: weekdayName(reason.weekday) }}`,
        comment: 'Home’s reason for a morning. Each in this file is at most 80 characters, names included',
      });
    case 'alternatingWeeks':
      return t`Your alternating weeks`;
    case 'cycle':
      return cycleWords(reason);
    case 'monthlyWeekends':
      return t`One of your weekends of the month`;
    case 'weekParity':
      return t`Your odd and even weeks`;
    case 'dateRange':
      return t`One of your date ranges`;
    case 'otherwise':
      return t`Your usual place`;
    case 'calendar':
      return t`From a calendar event`;
    case 'ruleAndEvent':
      return t({
        message: `${{ reason: wordsOf(reason.rule, values) }}, and a calendar event`,
        comment: 'The reason is a line of its own, such as “Your usual Monday”',
      });
    case 'dayOff':
      return capitalise(
        t({
          message: `${{ weekday: weekdayName(reason.weekday) }}s are off`,
          comment: 'This weekday never has an alarm. Its name is given in the singular',
        }),
      );
    case 'dayKind':
      return values.dayKind;
    case 'inBreak':
      return t`You are on a break`;
    case 'laterInBreak':
      return t`Your break leaves later mornings as they are`;
    case 'changed':
      if (time === null) return t`You changed this: ${place}, no alarm`;
      return place ? t`You changed this: ${place} at ${time}` : t`You changed this: ${time}`;
    case 'answered':
      // Home names the place just above.
      return place || time === null ? t`You answered this` : t`You answered: ${time}`;
    case 'answeredNoAlarm':
      return t`You answered: no alarm`;
    case 'skipped':
      return t`You skipped this alarm`;
    case 'alarmKept':
      return alarmKept();
    case 'noRule':
      return t`No rule covers this date`;
    case 'placeDeleted':
      return t`The place for this date was deleted`;
    case 'calendarUnread':
      return t`A linked calendar has not been read yet`;
    case 'ruleAgainstEvent':
      return t`Rule says ${firstPlace}, calendar event says ${secondPlace}`;
    case 'usualAgainstEvent':
      return t`Usually ${firstPlace}, calendar event says ${secondPlace}`;
    case 'eventsDisagree':
      return candidates.length > 2
        ? t`Calendar events point to all three places`
        : t`Calendar events say ${firstPlace} and ${secondPlace}`;
    case 'unsureEvent':
      return t`A calendar event may mean ${firstPlace}`;
    case 'calendarMoved':
      return t`Calendar changed from ${firstPlace} to ${secondPlace}`;
    case 'calendarChanged':
      return t`Your calendar changed`;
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
