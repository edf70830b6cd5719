// The bands of the grid: where each night is spent.
import { t } from '@lingui/core/macro';

import { addDays } from '../planning/days';
import type { ContextColour } from '../planning/types';
import { eitherOf, type Outline, type Place, placesOf, type Week } from './cells';
import { longDate } from './dates';

const SHAPES = ['▲', '■', '★', '●', '✚', '▼'];

/** How far through a date's column its evening comes. The wake time stands before that. */
const EVENING = 0.66;
/** In columns. A narrower band has room for a shape, or for a very short name. */
const ROOM_FOR_A_NAME = 1.3;
const VERY_SHORT_NAME = 4;

/** Tells a place from the others without its colour, which two places may share. */
export function shapeOf(id: string, contexts: Place[]): string {
  return SHAPES[contexts.findIndex((context) => context.id === id)] ?? '';
}

/** The part of a stay that lies in one week. */
export interface Stay {
  /** In columns from the week's left edge. */
  left: number;
  right: number;
  /** False where the edge of the week or of the grid cuts it off. */
  begins: boolean;
  ends: boolean;
  label: string;
  /** Null for nights whose place is still a question. */
  colour: ContextColour | null;
  /** For a screen reader, where the stay begins in this week. */
  handover: string | null;
}

const isSameStay = (one: Outline, other: Outline) =>
  one.asks === other.asks && one.placeIds.join() === other.placeIds.join();

function labelOf(night: Outline, width: number, contexts: Place[]): string {
  const places = placesOf(night, contexts);
  const [name, shapes] = [eitherOf(places), places.map(({ id }) => shapeOf(id, contexts)).join('')];
  if (night.asks)
    return width < ROOM_FOR_A_NAME
      ? '?'
      : name || t({ message: 'Will ask', comment: 'The app will ask where this morning starts' });
  if (width >= ROOM_FOR_A_NAME) return `${shapes} ${name}`;
  return width > 0.9 && name.length <= VERY_SHORT_NAME ? name : shapes;
}

function handoverOf(evening: string, night: Outline, contexts: Place[]): string {
  const [place, date] = [eitherOf(placesOf(night, contexts)), longDate(evening)];
  return night.asks
    ? t`From the evening of ${date}, the place is not decided`
    : t`Handover to ${place} on the evening of ${date}`;
}

/** A stay runs from the evening before its first morning to the evening of its last. */
export function staysOf({ start, mornings, after }: Week<Outline>, contexts: Place[]): Stay[] {
  const first = mornings.findIndex(Boolean);
  const shown = mornings.filter((morning) => morning !== null);
  const nights = after ? [...shown, after] : shown;
  const starts = nights.flatMap((night, at) => (at > 0 && isSameStay(night, nights[at - 1]!) ? [] : at));
  return starts.flatMap((at, index) => {
    const [night, next] = [nights[at]!, starts[index + 1]];
    const places = placesOf(night, contexts);
    if (!night.asks && places.length === 0) return [];
    const left = first + Math.max(0, at - 1 + EVENING);
    const right = first + Math.min(shown.length, (next ?? nights.length) - 1 + EVENING);
    return {
      left,
      right,
      begins: at > 0,
      ends: next !== undefined,
      label: labelOf(night, right - left, contexts),
      colour: night.asks ? null : (places[0]?.colour ?? null),
      handover: at > 0 ? handoverOf(addDays(start, first + at - 1), night, contexts) : null,
    };
  });
}
