// What goes wrong with a phone.
import { MINUTE } from '../../planning/units';
import { after, local, NOON } from './dates';
import type { Life } from './life';
import { awaitMorning, judge, type Morning, noticeAbout } from './verdict';

/** For a day at a time, the disk is full or the database cannot be read. */
export function suffersStorageError(life: Life) {
  life.phone.disk.isFull = life.dice.chance(0.01);
  life.storage.isUnreadable = life.dice.chance(0.005);
  if (!life.canSave) life.count('days with a storage error');
}

/** Notes on these mornings what the person finds when the phone starts again. */
export function switchOff(life: Life, onAt: number, mornings: Morning[]) {
  const { system } = life;
  const [held] = system.pending;
  const from = system.now;
  life.phone.switchOffUntil(onAt);
  const isTold = (tag: string) => system.onScreen.get(tag)?.at === onAt;
  for (const morning of mornings) {
    const wasRefused =
      held !== undefined && isTold('failed') && noticeAbout(life, morning.date) !== undefined;
    morning.outage = { from, until: onAt, held, wasToldMissed: isTold('missed'), wasRefused };
  }
}

/** The phone lies in a drawer, from this noon to another. */
export function leaveSwitchedOff(life: Life, days: number) {
  const { today } = life;
  const dates = Array.from({ length: days }, (_, index) => after(today, index + 1));
  const mornings = dates.map((date) => awaitMorning(life, date, life.wishes.on(date)));
  switchOff(life, life.at(after(today, days), NOON), mornings);
  for (const morning of mornings) judge(life, morning);
}

/** From minutes to decades, each order of size as likely as the next. */
const anySkew = ({ dice }: Life) =>
  dice.oneOf([1, -1]) * Math.round(5 * (6 * 365 * 24 * 60) ** (dice.between(0, 1000) / 1000)) * MINUTE;

/** The clock is wrong for some minutes, and then put right. */
export async function suffersWrongClock(life: Life) {
  const { dice, phone, system } = life;
  if (!dice.chance(0.015)) return;
  const [skew, isAppOpen] = [anySkew(life), dice.chance(0.5)];
  const rightAt = system.now + dice.between(1, 15) * MINUTE;
  const noticesBefore = system.delivered.length;
  life.count(`wrong clocks, app ${isAppOpen ? 'open' : 'closed'}`);

  const wrongFrom = system.now + skew;
  phone.setClock(wrongFrom);
  if (isAppOpen) await phone.open();
  while (system.now < rightAt + skew || system.sounding) {
    if (system.sounding) phone.press('stop');
    else await life.waitUntil(Math.min(rightAt + skew, system.nextEventAt()));
  }
  const rings = system.rings.splice(0);
  const [shownDate, wrongUntil] = [life.today, system.now];
  phone.setClock(rightAt);
  life.history.noteWrongClock(
    life.today,
    shownDate,
    { wrongFrom, wrongUntil, rightAt },
    rings.map(({ at, entry }) => ({ date: local(at, system.zone).date, minutes: entry.minutes })),
  );
  // An iPhone tells a closed app nothing. Whoever has seen it act under the wrong clock looks at it again.
  const hasActed = rings.length > 0 || system.delivered.length > noticesBefore;
  if (isAppOpen || (system.make === 'iphone' && hasActed)) await life.useApp(undefined, { mayDie: false });
}
