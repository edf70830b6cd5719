// What people do in the app of an evening. A change enters their wishes only once it is saved.
import { between, decide, onBreak } from '../examples';
import { after } from './dates';
import type { Life } from './life';

type Change = (life: Life, tomorrow: string) => Promise<void>;

const anyTime = ({ dice }: Life) => dice.between(5 * 60, 9 * 60);
const anyContext = ({ dice, wishes }: Life) => dice.oneOf([...wishes.contexts.values()]);
const tomorrowOrLater = ({ dice }: Life, tomorrow: string) =>
  dice.chance(0.7) ? tomorrow : after(tomorrow, dice.between(1, dice.chance(0.9) ? 10 : 360));

async function answer(life: Life, date: string) {
  const { id } = anyContext(life);
  if (await life.submit(decide('prompt', date, id))) life.wishes.answer(date, id);
}

const skip: Change = async (life, tomorrow) => {
  const date = tomorrowOrLater(life, tomorrow);
  if (!(await life.submit(decide('skip', date)))) return;
  life.wishes.skip(date);
  life.count('skips and overrides');
};

const override: Change = async (life, tomorrow) => {
  const date = tomorrowOrLater(life, tomorrow);
  const choice = { contextId: anyContext(life).id, minutes: life.dice.chance(0.5) ? anyTime(life) : null };
  if (!(await life.submit(decide('override', date, choice.contextId, choice.minutes)))) return;
  life.wishes.override(date, choice);
  life.count('skips and overrides');
};

const swap: Change = async (life, tomorrow) => {
  const { wishes } = life;
  const first = tomorrowOrLater(life, tomorrow);
  const second = after(tomorrow, life.dice.between(1, 14));
  const [here, there] = [wishes.on(first).contextId, wishes.on(second).contextId];
  if (!here || !there || here === there || wishes.isDecided(first) || wishes.isDecided(second)) return;
  if (!(await life.submit({ type: 'change', date: first, parts: {}, swapWith: second }))) return;
  wishes.swap(first, second);
  life.count('swaps');
};

const undo: Change = async (life, tomorrow) => {
  const { wishes } = life;
  const date = Array.from({ length: 15 }, (_, days) => after(tomorrow, days)).find(wishes.isDecided);
  if (!date) return;
  const isWhole = life.dice.chance(0.3);
  if (!(await life.submit({ type: isWhole ? 'putBack' : 'undo', date }))) return;
  if (isWhole) wishes.putBack(date);
  else wishes.undo(date, tomorrow);
  life.count('undos');
};

const changeWakeTime: Change = async (life) => {
  const context = { ...anyContext(life), defaultWake: anyTime(life) };
  if (!(await life.submit({ type: 'saveContext', context }))) return;
  life.wishes.contexts.set(context.id, context);
  life.count('edits of a rule or place');
};

const addRange: Change = async (life, tomorrow) => {
  const { dice, wishes } = life;
  const first = after(tomorrow, dice.between(0, 10));
  const last = after(first, dice.between(1, 5));
  if (!wishes.isInNoRange(first, last)) return;
  const wake = dice.oneOf([undefined, undefined, 'off', anyTime(life)] as const);
  const contextId = wake === undefined ? anyContext(life).id : undefined;
  const rule = wake === undefined ? between(contextId ?? null, first, last) : onBreak(wake, first, last);
  if (!(await life.submit({ type: 'saveRule', rule }))) return;
  wishes.ranges.push({ id: rule.id, first, last, contextId, wake, enabled: true });
  life.count('edits of a rule or place');
};

const takeBackRange: Change = async (life) => {
  const { wishes } = life;
  const range = wishes.ranges.at(-1);
  if (!range) return;
  const { id, enabled } = range;
  const isDeleted = life.dice.chance(0.5);
  if (
    !(await life.submit(
      isDeleted ? { type: 'deleteRule', id } : { type: 'switchRule', id, enabled: !enabled },
    ))
  )
    return;
  if (isDeleted) wishes.ranges.pop();
  else range.enabled = !enabled;
  life.count('edits of a rule or place');
};

/** Each with its chance, on an evening when the app is open. */
const CHANGES: [Change, number][] = [
  [skip, 0.1],
  [override, 0.22],
  [swap, 0.04],
  [undo, 0.06],
  [changeWakeTime, 0.07],
  [addRange, 0.04],
  [takeBackRange, 0.02],
];

export async function makeChanges(life: Life, tomorrow: string) {
  if (life.wishes.on(tomorrow).source === null) await answer(life, tomorrow);
  for (const [change, chance] of CHANGES) if (life.dice.chance(chance)) await change(life, tomorrow);
}
