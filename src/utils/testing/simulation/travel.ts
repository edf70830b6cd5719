import { HOUR } from '../../planning/units';
import { after, local, NOON } from './dates';
import type { Life } from './life';
import { judge, type Morning } from './verdict';

const LATEST_LANDING = 19 * 60;

/** Flies to the next zone east or west. It lands in the afternoon, both there and where it left. */
export async function travel(life: Life, thisMorningRang: boolean) {
  const { dice, person, system, wishes, today: leftOn } = life;
  if (person.zones.length === 1 || !dice.chance(0.15)) return;
  const zone = person.zones.at(
    (person.zones.indexOf(system.zone) + dice.oneOf([1, -1])) % person.zones.length,
  );
  if (!zone) return;
  let landsAt = system.now;
  while (local(landsAt, zone).minutes < NOON) landsAt += HOUR;
  const landsOn = local(landsAt, zone).date;
  if (Math.max(local(landsAt, zone).minutes, local(landsAt, system.zone).minutes) > LATEST_LANDING) return;
  // Whether a decision that came to nothing still holds on the date's second coming is left open.
  if (landsOn < leftOn && wishes.on(leftOn).minutes !== null && wishes.isDecided(leftOn) && !thisMorningRang)
    return;

  await life.waitUntil(landsAt);
  const [held] = system.pending;
  life.phone.travelTo(zone);
  life.count(landsOn === leftOn ? 'flights' : 'flights over the date line');
  // An iPhone's fixed alarm follows travel only once the app has run.
  if (system.make === 'iphone') await life.useApp(undefined, { mayDie: false });
  if (landsOn < leftOn) wishes.forget(leftOn);
  if (landsOn > leftOn) {
    const lost: Morning = { date: after(leftOn, 1), wish: wishes.on(landsOn), dueAt: null, heard: [] };
    judge(life, { ...lost, flownOver: { held } });
  }
}
