// One life, a day at a time.
import type { Make } from '../../../../plugins/system-alarm/testing';
import type { Device } from '../../store/app';
import { setUpPhone } from '../setUpPhone';
import { after } from './dates';
import { Dice } from './dice';
import { spendEvening } from './evening';
import { Life } from './life';
import { leaveSwitchedOff, suffersStorageError, suffersWrongClock } from './mishaps';
import { spendNight, takeNap } from './night';
import type { Habits, Person } from './person';
import type { Result } from './result';
import { travel } from './travel';
import { Wishes } from './wishes';

export interface LifeOptions {
  make: Make;
  /** The same seed always gives the same life. */
  seed: number;
  days: number;
  /** One absence for certain, besides the shorter ones that chance brings. */
  longAbsence?: { fromDay: number; days: number };
}

async function beginLife(person: Person, habits: Habits, { make, seed, days }: LifeOptions) {
  const start = after(person.from, (seed * 11) % 28);
  const storage = { isUnreadable: false };
  function tamper(given: Device): Device {
    const device = habits.phone?.tamper?.(given) ?? given;
    const fail = () => Promise.reject(new Error('disk I/O error'));
    return { ...device, openDatabase: () => (storage.isUnreadable ? fail() : device.openDatabase()) };
  }
  const { contexts, kinds, rules, zones, settings } = person;
  const phone = await setUpPhone(`${start} 12:00`, {
    ...habits.phone,
    contexts,
    dayKinds: kinds?.map(([kind]) => kind),
    rules,
    zone: zones[0],
    make,
    tamper,
  });
  if (settings) await phone.submit({ type: 'changeSettings', change: settings });
  const life = new Life(person, phone, new Wishes(person, start, after(start, days + 400)), storage);
  await habits.setUp?.(life);
  life.closeApp();
  return life;
}

async function spendDay(life: Life, habits: Habits, rangThisMorning: boolean) {
  suffersStorageError(life);
  if (!life.isAbsent) {
    if (life.dice.chance(0.02)) await takeNap(life);
    else await travel(life, rangThisMorning);
    await suffersWrongClock(life);
  }
  const tomorrow = after(life.today, 1);
  await spendEvening(life, tomorrow);
  await habits.atBedtime?.(life, tomorrow);
  return spendNight(life, tomorrow);
}

export async function simulate(person: Person, options: LifeOptions): Promise<Result> {
  const { seed, days, longAbsence } = options;
  const habits = person.habits?.() ?? {};
  const life = await beginLife(person, habits, options);
  let [absentUntil, rang] = [0, false];
  for (let day = 0; day < days; day++) {
    // Dice of its own for each day, so that a change to the app changes no later day's luck.
    const dice = (life.dice = new Dice(seed * 100_000 + day));
    const isAtHome = day >= absentUntil;
    if (day === longAbsence?.fromDay) absentUntil = day + longAbsence.days;
    else if (isAtHome && dice.chance(1 / 365)) absentUntil = day + dice.between(10, 70);
    life.isAbsent = day < absentUntil;
    if (isAtHome && life.isAbsent) life.count('absences');
    await habits.daily?.(life);
    if (!life.isAbsent && dice.chance(1 / 730)) {
      const off = Math.min(dice.between(2, 14), days - day);
      life.isAbsent = true;
      life.count('absences with the phone off');
      leaveSwitchedOff(life, off);
      [day, rang] = [day + off - 1, false];
    } else rang = await spendDay(life, habits, rang);
  }
  life.phone.disk.isFull = life.storage.isUnreadable = false;
  await habits.atEnd?.(life);
  await life.history.check(life.phone, life.result);
  life.phone.kill();
  life.phone.disk.erase();
  return life.result;
}
