import { shortDate } from './dates';

interface Undo {
  otherDate: string | null;
  isSwap: boolean;
}

/** It names the other morning, if it changes that too. */
export function undoLabel({ otherDate, isSwap }: Undo): string {
  if (!otherDate) return isSwap ? 'Undo swap here' : 'Undo';
  return isSwap ? `Undo swap with ${shortDate(otherDate)}` : `Swap with ${shortDate(otherDate)} again`;
}
