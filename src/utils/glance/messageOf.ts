import { BLANK_MESSAGE, type GlanceMorning, writeMessage } from '../../../plugins/watch';
import { isSameMorning } from '../engine/phoneStatus';
import type { Snapshot } from '../engine/snapshot';
import { addDays, weekdayOfDate } from '../planning/days';
import { closingMinutes, ringMinutes } from '../planning/plans';
import type { Plan } from '../planning/types';
import { faceWords } from './faceWords';

const FORTNIGHT = 14;

/** The module holds this alarm now, or will come to it without the app. */
function willRing(date: string, plan: Plan, { alarm, armThrough, permission, alarmError }: Snapshot) {
  if (!alarm) return false;
  if (date === alarm.date) return alarm.minutes === plan.wakeMinutes;
  const mayArm = armThrough === null || date <= armThrough;
  return date > alarm.date && mayArm && permission === 'granted' && alarmError === null;
}

function morningOf(date: string, plan: Plan, snapshot: Snapshot): GlanceMorning {
  const { contexts, morning: open } = snapshot;
  const minutes = ringMinutes(plan) ?? closingMinutes(plan, weekdayOfDate(date), contexts);
  if (plan.kind === 'off') return { date, state: 'off', minutes, name: null };
  // A question gets no time even if it has an alarm: an answer can change that without the app.
  if (plan.kind === 'ask') return { date, state: 'asks', minutes, name: null };
  if (!willRing(date, plan, snapshot)) return { date, state: 'unarmed', minutes, name: null };
  const context = date === open?.date ? open.context : contexts.find(({ id }) => id === plan.contextId);
  return { date, state: 'alarm', minutes, name: context?.name ?? null };
}

/** The coming fortnight. Of all that the user has typed, it holds only the names of contexts. */
export function messageOf(snapshot: Snapshot): string {
  const { morning: open, plans, alarm, now } = snapshot;
  if (!open) return BLANK_MESSAGE;
  const mornings = plans
    .slice(0, FORTNIGHT)
    .map((plan, index) => morningOf(addDays(open.date, index), plan, snapshot));
  const hasRung = isSameMorning(alarm, open) && alarm?.status !== 'armed';
  // Its eve rather than today, so that midnight alone does not change the message.
  const eve = addDays(open.date, -1);
  return writeMessage({
    from: now.date < eve ? now.date : eve,
    zone: now.zone,
    offsetMinutes: now.offsetMinutes,
    snoozedUntil: alarm?.status === 'snoozed' ? alarm.at : 0,
    words: faceWords(),
    mornings: hasRung ? mornings.slice(1) : mornings,
  });
}
