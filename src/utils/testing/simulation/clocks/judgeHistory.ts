import equal from 'fast-deep-equal';

import { HOUR } from '../../../planning/units';
import { after, instant } from '../dates';
import type { Row } from '../history';
import { EXCUSES } from './excuses';
import { HOME, isUndated, type Passed, type Ring, wasCutOff, type Witness } from './witness';

const UNHEARD = ['missed', 'unknown'];

/** An alarm that did not ring may be listed as not armed, missed or unknown. */
const isSilentAs = (row: Row, planned: Row) =>
  equal(row, planned) ||
  (planned.wakeMinutes !== null &&
    planned.outcome === 'notArmed' &&
    UNHEARD.some((outcome) => equal(row, { ...planned, outcome })));

function tellsOf(witness: Witness, row: Row, ring: Ring) {
  const rings = witness.ringsOn(ring.date);
  const snoozes = rings.reduce((sum, each) => sum + each.snoozes, 0);
  const isCutOff = rings.some(({ isDisturbed }) => isDisturbed);
  return (
    (row.outcome === 'rang'
      ? ring.isStopped || Boolean(ring.isTakenOver)
      : !ring.isStopped && UNHEARD.includes(row.outcome)) &&
    row.wakeMinutes === ring.minutes &&
    (isCutOff ? row.snoozes <= snoozes : row.snoozes === ring.snoozes)
  );
}

function isTrue(witness: Witness, row: Row, date: string, morning: Passed) {
  const rings = witness.ringsOn(date);
  const real =
    rings.findLast(({ isReal }) => isReal) ?? (morning.isReal && morning.dueAt ? rings.at(-1) : undefined);
  if (!real && witness.drownedOut.has(date) && isSilentAs({ ...row, outcome: 'notArmed' }, morning.row))
    return true;
  if (!real)
    return (
      isSilentAs(row, morning.row) || (!morning.isReal && rings.some((ring) => tellsOf(witness, row, ring)))
    );
  return (
    row.contextName === morning.row.contextName &&
    row.source === morning.row.source &&
    tellsOf(witness, row, real)
  );
}

/** Once a later morning has really rung, no wrong clock may change what a date's row says. */
function isSafeFrom(witness: Witness, ring: Ring) {
  const earlier = witness.rings
    .slice(0, witness.rings.indexOf(ring))
    .filter(({ isReal, isStopped }) => isReal && isStopped);
  return earlier.some(({ date }) => date === ring.date) && earlier.some(({ date }) => date > ring.date);
}

/** Null where the morning's excuse has been counted already. */
function excuseFor(witness: Witness, row: Row | undefined, date: string) {
  if (witness.wasAnswered(date) && row?.outcome !== 'rang' && !witness.wasMoved(date)) return undefined;
  if (witness.sleptThrough.has(date)) return null;
  if (row?.outcome === 'unknown' && witness.passedAsleep.has(date)) return witness.passedAsleep.get(date);
  if (witness.ringsOn(date).some(isUndated)) return EXCUSES.undated;
  // An edit can put the first morning before set-up.
  if (!row) return date === witness.first && witness.wasMoved(date) ? EXCUSES.laterPlan : undefined;
  if (date === witness.broughtBack) return EXCUSES.beforeSetUp;
  const rings = witness.rings.filter((ring) => !wasCutOff(ring) || isUndated(ring));
  if (date < witness.first && rings.some((ring) => ring.date < witness.first || isUndated(ring)))
    return EXCUSES.beforeSetUp;
  // Cut off this soon, it looks like a ring during which the phone went off.
  const sinceWake = (ring: Ring) => witness.setUpAt - instant(date, ring.minutes, HOME);
  if (witness.ringsOn(date).some((ring) => sinceWake(ring) > 0 && sinceWake(ring) < 3 * HOUR))
    return EXCUSES.beforeSetUp;
  if (rings.some((ring) => ring.date === date && tellsOf(witness, row, ring) && !isSafeFrom(witness, ring)))
    return EXCUSES.otherRing;
  const misdated = witness.rings.find(
    (ring) =>
      ring.minutes === row.wakeMinutes &&
      ring.misdatings > witness.misdated.filter((each) => each === ring).length,
  );
  if (misdated) {
    witness.misdated.push(misdated);
    return EXCUSES.undated;
  }
  if (witness.otherPlans.get(date)?.some((edited) => isSilentAs(row, edited))) return EXCUSES.laterPlan;
  const wasLivedAhead = witness.rings.some(
    (ring) => ring.wasAhead && ring.isStopped && ring.date > date && ring.date <= after(date, 14),
  );
  const isConclusion =
    row.outcome !== 'rang' && !witness.ringsOn(date).some(({ isReal, isStopped }) => isReal && isStopped);
  return wasLivedAhead && isConclusion ? EXCUSES.livedAhead : undefined;
}

export function judgeHistory(witness: Witness, actual: Map<string, Row[]>) {
  for (const date of new Set([...actual.keys(), ...witness.passed.keys()])) {
    const [[row, second] = [], morning] = [actual.get(date), witness.passed.get(date)];
    if (row && !second && morning && isTrue(witness, row, date, morning)) continue;
    const excuse = excuseFor(witness, second ? undefined : row, date);
    if (excuse) witness.excuses.push(excuse);
    if (excuse === undefined)
      witness.faults.push(`false History: ${date} ${JSON.stringify([actual.get(date), morning?.row])}`);
  }
}
