import { HOUR, MINUTE } from '../../planning/units';
import { alarmToday } from '../examples';
import { after, local, NOON } from './dates';
import type { Life } from './life';
import { switchOff } from './mishaps';
import { sleepUntil } from './rings';
import { awaitMorning, judge, type Morning } from './verdict';

const USUAL_WAKE = 7 * 60;

async function getUpEarly(life: Life, morning: Morning) {
  const { engine } = life.phone;
  await engine.finishEarly(morning.date);
  morning.isUpEarly = life.system.refusing || life.dice.chance(0.7);
  if (!morning.isUpEarly) await engine.undoFinishEarly(morning.date);
  await life.phone.open();
  life.count(`presses of "I'm up"`);
}

const wasWarnedOf = (life: Life, date: string) =>
  life.system.delivered.some(
    ({ tag, title, at }) =>
      tag === `evening-${date}` && title.endsWith('not armed') && at >= life.at(after(date, -1), 0),
  );

/** From the light going out until noon. Says whether an alarm was stopped. */
export async function spendNight(life: Life, date: string) {
  const { dice, system } = life;
  const morning = awaitMorning(life, date, life.wishes.on(date));
  const wasWarned = wasWarnedOf(life, date);
  const wakeAt = morning.dueAt ?? life.at(date, USUAL_WAKE);
  morning.heard = await sleepUntil(life, wakeAt - 30 * MINUTE);
  if (morning.heard.length === 0 && system.now < wakeAt - 25 * MINUTE) {
    if (dice.chance(0.05)) {
      life.count('restarts');
      switchOff(life, wakeAt - dice.between(1, 25) * MINUTE, [morning]);
    } else if (dice.chance(0.01)) {
      life.count('flat batteries at the wake time');
      switchOff(life, wakeAt + dice.between(1, 120) * MINUTE, [morning]);
    } else if (dice.chance(0.03) && !life.isAbsent) {
      await life.useApp(
        ({ morning: shown }) => shown?.date === date && shown.status === 'armed' && getUpEarly(life, morning),
      );
    }
  }
  morning.heard.push(...(await sleepUntil(life, life.at(date, NOON))));
  // These are owed to the guess of how often a warning is heeded, and not to the app.
  if (wasWarned && !morning.notice && morning.heard.length > 0)
    life.count('alarms that were armed only after a warning');
  judge(life, morning);
  return morning.heard.some(({ end }) => end === 'stopped');
}

/** A second alarm today, in the afternoon. */
export async function takeNap(life: Life) {
  const { dice, system, today: date } = life;
  const minutes = local(system.now, system.zone).minutes + dice.between(20, 120);
  const contextId = dice.oneOf([...life.wishes.contexts.keys()]);
  let isSet = false;
  await life.useApp(async () => {
    isSet = await life.submit(alarmToday(date, minutes, contextId));
  });
  if (!isSet) return;
  life.count('second alarms');
  const nap = awaitMorning(life, date, { minutes, contextId, source: 'override' });
  nap.heard = await sleepUntil(life, life.at(date, minutes) + HOUR);
  judge(life, nap);
}
