import { t } from '@lingui/core/macro';

import { shortDate } from './dates';

interface Undo {
  otherDate: string | null;
  isSwap: boolean;
}

/** It names the other morning, if it changes that too. */
export function undoLabel({ otherDate, isSwap }: Undo): string {
  if (!otherDate) return isSwap ? t`Undo swap here` : t`Undo`;
  const date = shortDate(otherDate);
  return isSwap ? t`Undo swap with ${date}` : t`Swap with ${date} again`;
}
