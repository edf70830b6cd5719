// The grid with shifts in place of places. A shift's band lies under its own days, not from evening to morning.
import { CONTEXT_COLOURS, type DayKind } from '../planning/types';
import { type GridMorning, type Outline, outlineOf, type Place, placesOf, type Week } from './cells';
import { capitalise } from './dates';
import { shapeOf, type Stay } from './stays';

/** In characters. */
const FITS_A_DAY = 6;
/** A shorter word, such as "de", seldom tells one shift from another. */
const TELLS = 4;

/** From the far end of the colours, which places seldom have. */
export const asBands = (shifts: DayKind[]): Place[] =>
  shifts.map(({ id, name }, index) => ({ id, name, colour: CONTEXT_COLOURS.at(-1 - index) ?? 'amber' }));

export function shiftOutlineOf(plan: GridMorning): Outline {
  const first = 'kind' in plan ? plan.dayKinds?.[0] : undefined;
  return first?.sort === 'shift'
    ? { ...outlineOf(plan), placeIds: [first.id], dayKind: undefined }
    : { ...outlineOf(plan), placeIds: [] };
}

const wordsOf = ({ name }: Place) => name.split(' ');

function sharedEnding(word: string, other: string) {
  let length = 0;
  while (length < word.length && word.at(-1 - length) === other.at(-1 - length)) length++;
  return length;
}

/** "Früh" for "Frühschicht" beside "Spätschicht". */
function headOf(word: string, others: string[]) {
  const endings = others.map((other) => sharedEnding(word, other)).filter((length) => length >= TELLS);
  return word.slice(0, Math.max(TELLS, word.length - (endings.length > 0 ? Math.min(...endings) : 0)));
}

/** The word that no other shift has: "Late" for "Late shift", and "Noche" for "Turno de noche". */
function tellingWord(shift: Place, shifts: Place[]) {
  if (shift.name.length <= FITS_A_DAY) return shift.name;
  const others = shifts.filter((other) => other !== shift).flatMap(wordsOf);
  const own = wordsOf(shift).filter((word) => !others.includes(word));
  const word = own.find(({ length }) => length >= TELLS) ?? own.at(-1) ?? '';
  return capitalise(word.length > FITS_A_DAY ? headOf(word, others) : word);
}

/** As much as fits. Where no word will do, it is the shift's shape, which the key names. */
function labelOf(shift: Place, shifts: Place[], days: number) {
  const shape = shapeOf(shift.id, shifts);
  const whole = `${shape} ${shift.name}`;
  if (days > 1 && whole.length <= days * FITS_A_DAY) return whole;
  const word = tellingWord(shift, shifts);
  const isShared = shifts.some((other) => other !== shift && tellingWord(other, shifts) === word);
  if (word === '' || word.length > FITS_A_DAY || isShared) return shape;
  return days > 1 ? `${shape} ${word}` : word;
}

export function shiftBandsOf({ mornings }: Week<Outline>, shifts: Place[]): Stay[] {
  const days = mornings.map((morning) => (morning ? placesOf(morning, shifts)[0] : undefined));
  return days.flatMap((shift, left) => {
    if (!shift || shift === days[left - 1]) return [];
    const right = [...days, undefined].findIndex((each, column) => column > left && each !== shift);
    const label = labelOf(shift, shifts, right - left);
    return { left, right, begins: true, ends: true, label, colour: shift.colour, handover: null };
  });
}
