// A cycle as it is painted: a choice for each morning from its anchor, which stays on its real dates.
import { addDays, daysBetween, modulo } from '../planning/days';

export interface Painting {
  anchorDate: string;
  /** Null where nothing is chosen. */
  ids: (string | null)[];
}

const positionOf = ({ anchorDate, ids }: Painting, morning: string) =>
  modulo(daysBetween(anchorDate, morning), ids.length);

export const idOn = (painting: Painting, morning: string) =>
  painting.ids[positionOf(painting, morning)] ?? null;

/** With this choice on the morning, and on all that repeat it. */
export function painted(painting: Painting, morning: string, id: string | null): Painting {
  const position = positionOf(painting, morning);
  return { ...painting, ids: painting.ids.map((old, index) => (index === position ? id : old)) };
}

export const shifted = (painting: Painting, days: number): Painting => ({
  ...painting,
  anchorDate: addDays(painting.anchorDate, days),
});

const commonest = (ids: Painting['ids']) => {
  const count = (id: string | null) => ids.filter((each) => each === id).length;
  return [...new Set(ids)].sort((a, b) => count(b) - count(a))[0] ?? null;
};

/**
 * At another length, counted from the first morning in view. What no longer fits is `cutOff`, and comes back when
 * the cycle grows again. Beyond that, new mornings get the commonest choice.
 */
export function resized(painting: Painting, cutOff: Painting['ids'], length: number, from: string) {
  const all = [...painting.ids.map((_, day) => idOn(painting, addDays(from, day))), ...cutOff];
  const filler = commonest(all);
  const ids = Array.from({ length }, (_, day) => (day < all.length ? (all[day] ?? null) : filler));
  const anchorDate = painting.ids.length > 0 ? from : painting.anchorDate;
  return { painting: { anchorDate, ids }, cutOff: all.slice(length) };
}

/** The choice that follows this one, round and round. */
export const nextChoice = (choices: { id: string | null }[], id: string | null) =>
  choices[(choices.findIndex((choice) => choice.id === id) + 1) % choices.length]?.id ?? null;
