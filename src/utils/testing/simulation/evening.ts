import { makeChanges } from './changes';
import { after } from './dates';
import type { Life } from './life';
import { suffersWrongClock } from './mishaps';
import { noticeAbout } from './verdict';

async function answerByButton(life: Life, date: string) {
  const { id } = life.dice.oneOf([...life.wishes.contexts.values()]);
  await life.phone.answerNotification(date, id);
  // Android's button needs no database.
  if (life.system.make === 'android' || life.canSave) life.wishes.answer(date, id);
  life.closeApp();
  life.count('answers by button');
}

/** From the afternoon until the light goes out. */
export async function spendEvening(life: Life, tomorrow: string) {
  const { dice, system } = life;
  await life.waitUntil(life.at(after(tomorrow, -1), life.person.bedtime + dice.between(0, 99)));
  system.refusing = dice.chance(0.04);
  if (system.refusing) life.count('days on which the system refused every alarm');
  if (life.isAbsent) return;
  await suffersWrongClock(life);

  const notice = noticeAbout(life, tomorrow);
  if (!dice.chance(notice?.sound ? 0.8 : 0.3)) return;
  if (notice?.title.includes('answer') && dice.chance(0.4)) return answerByButton(life, tomorrow);
  await life.useApp(({ morning }) =>
    morning?.date === tomorrow ? makeChanges(life, tomorrow) : life.fault(`Home showed ${morning?.date}`),
  );
}
