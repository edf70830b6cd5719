// The grid with shifts in place of places. A shift's band lies under its own days, not from evening to morning.
import { CONTEXT_COLOURS, type DayKind } from '../planning/types';
import { type GridMorning, type Outline, outlineOf, type Place, placesOf, type Week } from './cells';
import { shapeOf, type Stay } from './stays';

/** In characters. */
const FITS_A_DAY = 7;

/** From the far end of the colours, which places seldom have. */
export const asBands = (shifts: DayKind[]): Place[] =>
  shifts.map(({ id, name }, index) => ({ id, name, colour: CONTEXT_COLOURS.at(-1 - index) ?? 'amber' }));

export function shiftOutlineOf(plan: GridMorning): Outline {
  const first = 'kind' in plan ? plan.dayKinds?.[0] : undefined;
  return first?.sort === 'shift'
    ? { ...outlineOf(plan), placeIds: [first.id], dayKind: undefined }
    : { ...outlineOf(plan), placeIds: [] };
}

const firstWord = ({ name }: Place) => name.split(' ')[0] ?? name;

/** For a band of one day: "Late" for "Late shift", unless another shift begins the same. */
const shortName = (shift: Place, shifts: Place[]) =>
  shifts.some((other) => other !== shift && firstWord(other) === firstWord(shift)) ||
  shift.name.length <= FITS_A_DAY
    ? shift.name
    : firstWord(shift);

export function shiftBandsOf({ mornings }: Week<Outline>, shifts: Place[]): Stay[] {
  const days = mornings.map((morning) => (morning ? placesOf(morning, shifts)[0] : undefined));
  return days.flatMap((shift, left) => {
    if (!shift || shift === days[left - 1]) return [];
    const right = [...days, undefined].findIndex((each, column) => column > left && each !== shift);
    const label = right - left > 1 ? `${shapeOf(shift.id, shifts)} ${shift.name}` : shortName(shift, shifts);
    return { left, right, begins: true, ends: true, label, colour: shift.colour, handover: null };
  });
}
