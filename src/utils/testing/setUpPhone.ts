import type { Command } from '../engine/commands';
import type { Context, DayKind, Rule } from '../planning/types';
import { A, B, everyDay } from './examples';
import { Phone, type PhoneOptions } from './phone';

interface SetUp extends PhoneOptions {
  contexts?: Context[];
  dayKinds?: DayKind[];
  rules?: Rule[];
}

/** A phone on which someone has just set the app up, with the notifications from doing so cleared. */
export async function setUpPhone(
  time: string,
  { contexts = [A, B], dayKinds = [], rules = [everyDay('B')], ...options }: SetUp = {},
) {
  const phone = new Phone(time, options);
  const commands: Command[] = [
    { type: 'finishOnboarding' },
    ...contexts.map((context) => ({ type: 'saveContext', context }) as const),
    ...dayKinds.map((dayKind) => ({ type: 'saveDayKind', dayKind }) as const),
    ...rules.map((each) => ({ type: 'saveRule', rule: each }) as const),
  ];
  for (const command of commands) {
    const result = await phone.submit(command);
    if (!result?.ok) throw new Error(`Set-up was refused: ${JSON.stringify(result)}`);
  }
  phone.system.delivered.length = 0;
  return phone;
}
