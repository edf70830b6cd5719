import { HOUR } from '../../../planning/units';
import { EXCUSES } from './excuses';
import { isUndated, type Ring, type Witness } from './witness';

/** For a ring that begins under the right clock. Says whether it is its morning's own. */
export function judgeRing(witness: Witness, date: string, label: string, now: number) {
  const morning = witness.passed.get(date);
  const earlier = witness.ringsOn(date).filter(({ isReal }) => isReal);
  if (witness.asleep) witness.passedAsleep.set(date, witness.asleep);
  // One that a change of the clock cut off may be taken up again.
  const last = witness.ringsOn(date).at(-1);
  const mayGoOn = last?.isDisturbed && !last.isStopped;
  if (earlier.length > 0 && !mayGoOn) {
    if (now === witness.closesAt(date) && now > (morning?.dueAt ?? now))
      witness.excuses.push(EXCUSES.movedLater);
    else if (earlier.every(({ wasAhead }) => wasAhead)) witness.excuses.push(EXCUSES.stampedLater);
    else if (witness.make === 'iphone' && earlier.every(({ isStopped }) => !isStopped))
      witness.excuses.push(EXCUSES.noWord);
    else if (earlier.every(({ isOnArrival }) => isOnArrival)) witness.excuses.push(EXCUSES.onArrival);
    else if (earlier.every(isUndated)) witness.excuses.push(EXCUSES.undated);
    else witness.fault('double alarm', date);
    return false;
  }
  const late = now - (morning?.dueAt ?? Infinity);
  const isDue =
    late === 0 ||
    (late > 0 && late <= HOUR && (!morning?.isReal || earlier.length > 0 || witness.sleptThrough.has(date)));
  if (isDue && label === morning?.row.contextName) return true;
  if (mayGoOn) return false;
  if (date < witness.first && witness.hasGoneBeforeSetUp) witness.excuses.push(EXCUSES.beforeSetUp);
  else if (witness.wasMovedPast(date)) witness.excuses.push(EXCUSES.movedPast);
  else witness.fault('wrong alarm', date);
  return false;
}

/** Under the right clock: each morning has rung, or rings late, or its loss was told. */
export function judgeSilences(
  witness: Witness,
  now: number,
  going: Ring | null,
  { isSounding, wasTold, toldOf }: { isSounding: boolean; wasTold: boolean; toldOf?: string },
) {
  for (const [date, morning] of witness.passed) {
    if (morning.isSettled || morning.dueAt === null) continue;
    morning.isSettled = true;
    const rings = witness.ringsOn(date);
    if (morning.isReal) {
      if (going?.date === date || rings.some(({ isReal }) => isReal)) continue;
      if (isSounding) witness.drownedOut.add(date);
      else witness.fault('no alarm', date);
    } else if (witness.make === 'android' && rings.length === 0) {
      const mayRingLate = now - morning.dueAt <= HOUR;
      if (mayRingLate ? going : wasTold) continue;
      if (mayRingLate && date !== toldOf) witness.fault('no late alarm', date);
      else if (date <= witness.toldThrough) witness.excuses.push(EXCUSES.toldBefore);
      else witness.fault('untold missed alarm', date);
    }
  }
}

/** Over an hour after its wake time, the notice of a missed alarm will do instead. */
export function judgeSilentSnooze(witness: Witness, ring: Ring, now: number, toldOf?: string) {
  if (toldOf === ring.date && now - witness.closesAt(ring.date) > HOUR) return;
  if (isUndated(ring)) witness.excuses.push(EXCUSES.undated);
  else witness.fault('lost snooze', ring.date);
}

/** For a notice of a missed alarm that is showing under the right clock. */
export function judgeMissed(witness: Witness, date: string) {
  if (witness.wasAnswered(date) && witness.ringsOn(date).every(({ misdatings }) => misdatings < 2))
    return witness.fault('false notice of a missed alarm', date);
  const [morning, rings] = [witness.passed.get(date), witness.ringsOn(date)];
  const couldNotRing =
    morning?.dueAt && !morning.isReal && !rings.some((ring) => ring.isReal && ring.isStopped);
  if (couldNotRing || witness.sleptThrough.has(date) || rings.some(({ isStopped }) => !isStopped)) return;
  if (witness.rings.some(isUndated)) witness.excuses.push(EXCUSES.undated);
  else if (rings.some(({ isOnArrival }) => isOnArrival)) witness.excuses.push(EXCUSES.onArrival);
  else if (witness.wasMovedPast(date)) witness.excuses.push(EXCUSES.movedPast);
  else if (date === witness.broughtBack || (date < witness.first && witness.hasGoneBeforeSetUp))
    witness.excuses.push(EXCUSES.beforeSetUp);
  else witness.fault('false notice of a missed alarm', date);
}
