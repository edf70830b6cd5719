// The coming year: as plans for the screens, and as the list for the alarm module.
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import type { AlarmList, ListedMorning, WantedAlarm } from '../../../plugins/system-alarm';
import { decisionsOf, hasParts } from '../planning/changes';
import { addDays, dateOf, dayNumber, weekdayOf } from '../planning/days';
import type { Span } from '../planning/ruleTypes/ruleType';
import { planMornings } from '../planning/planMorning';
import { usualPlan } from '../planning/plans';
import { type Context, MORNINGS_AHEAD, type Plan, type PlanInputs, WEEKDAYS } from '../planning/types';
import { type Day, wakeAt } from '../planning/wakes';
import type { Morning, Progress } from '../storage/schema';
import type { Records, Stored } from '../storage/stored';
import { alarmWords } from './alarmWords';
import { shownChanges } from './changes';
import { clockGaps } from './clockGaps';
import { fingerprintOf } from './fingerprint';
import { plannedTurn, planOn } from './mornings';
import type { PhoneStatus } from './phoneStatus';
import { planInputs } from './planInputs';
import { ringStyleOf } from './ringStyle';

export interface Year {
  /** What the planner was given, so that a preview can plan with a change to it. */
  inputs: PlanInputs;
  changes: ReturnType<typeof shownChanges>;
  /** From the open morning on. */
  plans: Plan[];
  list: Omit<AlarmList, 'key' | 'armThrough'>;
  /** Changes whenever the list does. */
  fingerprint: string;
}

function wantedAlarmOf(
  { kind, wakeMinutes, contextId, isProtected }: Plan,
  contexts: Context[],
): WantedAlarm {
  const label = contexts.find(({ id }) => id === contextId)?.name ?? t`Wake up`;
  return kind === 'ask'
    ? { minutes: wakeMinutes, label, asks: isProtected ? 'quietly' : 'aloud' }
    : { minutes: wakeMinutes, label };
}

function answerMinutes(context: Context, weekday: number, day: Day = {}) {
  const wake = wakeAt(context, weekday, day);
  return wake === 'off' ? null : wake;
}

/**
 * A year from the eve of each date that was lately open. Usually these are days apart. After a wrong
 * clock they are not, and nobody can say which was right, so the module gets them all.
 */
function spansFrom(openDates: string[]): Span[] {
  const spans: Span[] = [];
  for (const day of [...openDates].sort().map(dayNumber)) {
    const last = spans.at(-1);
    if (last && day - 1 <= last[1] + 1) last[1] = day + MORNINGS_AHEAD - 1;
    else spans.push([day - 1, day + MORNINGS_AHEAD - 1]);
  }
  return spans;
}

/** The open morning's plan, or the alarm that it holds on to in spite of its plan. */
function openPlan(open: Morning, records: Records, phone: PhoneStatus): Plan {
  const plan = planOn(open, records, phone);
  if (plan.wakeMinutes === open.wakeMinutes && plan.contextId === open.contextId) return plan;
  const { kind, source, contextId, wakeMinutes, shownMinutes } = open;
  const reason = open.kept ? ({ code: 'alarmKept' } as const) : plan.reason;
  return { ...plan, kind, source, contextId, wakeMinutes, reason, movedTo: shownMinutes ?? undefined };
}

function planYear(records: Stored, { open, openDates }: Progress, phone: PhoneStatus): Year {
  const { contexts, settings } = records;
  const turns = new Map<string, number>();
  const changed = records.changes.filter(hasParts);
  for (const { date, turn } of changed) turns.set(date, Math.max(turn, turns.get(date) ?? 0));
  // The module turns a date that comes twice into its next turn by itself.
  const decided = changed.filter(({ date, turn }) => turn === turns.get(date));
  const inputs = planInputs(records, decided, phone);
  const first = openPlan(open, records, phone);

  const wantedByPlan = new Map<Plan, WantedAlarm>();
  const wanted = (plan: Plan) =>
    wantedByPlan.get(plan) ??
    (wantedByPlan.set(plan, wantedAlarmOf(plan, contexts)).get(plan) as WantedAlarm);
  const mornings: ListedMorning[] = [];
  let plans: Plan[] = [];
  for (const [from, to] of spansFrom(openDates)) {
    const planned = planMornings(dateOf(from), to - from + 1, inputs);
    planned.forEach((plan, index) => {
      const date = dateOf(from + index);
      const morning: ListedMorning = { date, turn: turns.get(date) ?? 0, ...wanted(plan) };
      if (date === open.date) plans = [first, ...planned.slice(index + 1, index + MORNINGS_AHEAD)];
      if (date === open.date && (open.kept || open.turn === morning.turn)) {
        Object.assign(morning, { turn: open.turn, asks: undefined }, wanted(first));
        morning.label = open.wakeMinutes === null ? morning.label : (open.context?.name ?? morning.label);
      }
      if (plan.beneath) morning.usual = wanted(usualPlan(plan));
      if ((plan.dayKinds ?? plan.inBreak) && (morning.asks ?? morning.usual?.asks)) {
        morning.answerMinutes = contexts.map((each) => answerMinutes(each, weekdayOf(from + index), plan));
      }
      mornings.push(morning);
    });
  }
  const answers = contexts.map((context) => ({
    id: context.id,
    label: context.name,
    minutes: WEEKDAYS.map((weekday) => answerMinutes(context, weekday)),
  }));
  const list = {
    mornings,
    homeDate: open.date,
    eveningMinutes: settings.eveningMinutes,
    answers,
    words: alarmWords(),
    ringStyles: contexts.map((context) => ({ label: context.name, ...ringStyleOf(context) })),
  };
  const shown = decided.filter(
    ({ date, turn }) => date > addDays(open.date, 1) || turn === plannedTurn(date, records, phone).turn,
  );
  return {
    inputs: { ...inputs, decisions: shown.flatMap(decisionsOf) },
    changes: shownChanges(records, phone),
    plans,
    list,
    fingerprint: fingerprintOf(JSON.stringify(list)),
  };
}

/** Plans again only when something that the plan depends on is no longer the very same object or value. */
export function createYearPlanner() {
  let last: { sources: unknown[]; year: Year } | undefined;
  return (records: Stored, progress: Progress, phone: PhoneStatus): Year => {
    const { contexts, dayKinds, rules, changes, settings, calendarLinks, protectedAlarms } = records;
    const position = JSON.stringify([progress.open, progress.openDates]);
    const calendars = [calendarLinks, protectedAlarms, records.calendarSources.map(({ id }) => id).join()];
    const sources = [
      contexts,
      dayKinds,
      rules,
      changes,
      settings,
      ...calendars,
      position,
      clockGaps(phone),
      i18n.locale,
    ];
    if (!last || last.sources.some((source, index) => source !== sources[index])) {
      last = { sources, year: planYear(records, progress, phone) };
    }
    return last.year;
  };
}
