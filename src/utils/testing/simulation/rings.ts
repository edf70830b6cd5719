import { FakeIphone } from '../../../../plugins/system-alarm/testing';
import { MINUTE } from '../../planning/units';
import type { Life } from './life';

/** An alarm, from its first sound to the end of its last snooze. */
export interface Heard {
  at: number;
  label: string;
  /** It came from an iPhone's weekly alarm. */
  isRepeat: boolean;
  snoozes: number;
  /** `silenced`: an iPhone ended it without telling the app. */
  end: 'stopped' | 'silenced' | 'ignored';
}

async function mayUseApp(life: Life, chance: number) {
  if (life.dice.chance(chance) && !life.isAbsent) await life.useApp();
}

/** Gives the number of snoozes that the system took. */
async function snoozeAWhile(life: Life): Promise<number> {
  const { dice, system } = life;
  let snoozes = 0;
  while (dice.chance(0.3)) {
    await life.waitUntil(system.now + dice.between(0, 2) * MINUTE);
    const ringsAgainAt = system.now + 9 * MINUTE;
    life.phone.press('snooze');
    // A snooze that the system refuses goes on ringing.
    if (system.refusing && system.sounding) break;
    snoozes += 1;
    life.count('snoozes');
    await life.waitUntil(system.now + 4 * MINUTE);
    await mayUseApp(life, 0.4);
    await life.waitUntil(ringsAgainAt);
    if (system.rings.shift()?.at !== ringsAgainAt) life.fault('lost snooze');
  }
  return snoozes;
}

function end(life: Life): Heard['end'] {
  const { dice, phone, system } = life;
  if (!system.sounding) life.fault('the ring was cut short');
  if (dice.chance(0.03)) return 'ignored';
  if (system.make === 'android' || dice.chance(0.8)) {
    phone.press('stop');
    return 'stopped';
  }
  phone.silence();
  life.count('Stops that never reached the app');
  return 'silenced';
}

/** Lets time pass, and answers whatever rings. */
export async function sleepUntil(life: Life, until: number): Promise<Heard[]> {
  const { system } = life;
  const heard: Heard[] = [];
  while (system.now < until || system.rings.length > 0) {
    const ring = system.rings.shift();
    if (!ring) {
      await life.waitUntil(Math.min(until, system.nextEventAt()));
      continue;
    }
    const isRepeat = system instanceof FakeIphone && system.kit.alarms[0]?.timing.form === 'weekly';
    const snoozes = await snoozeAWhile(life);
    await mayUseApp(life, 0.2);
    heard.push({ at: ring.at, label: ring.entry.label, isRepeat, snoozes, end: end(life) });
  }
  return heard;
}
