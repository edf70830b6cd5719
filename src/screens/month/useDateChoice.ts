import { useState } from 'react';

import { haptics } from '../../hooks/haptics';

export interface Span {
  startDate: string;
  endDate: string;
}

/**
 * Dates that are chosen by tapping them. With `onSpan`, a second tap ends the choice: it may come
 * before the first, or on it. Without, each tap adds a date or takes it back.
 */
export function useDateChoice(onSpan?: (span: Span) => void) {
  const [chosen, setChosen] = useState<string[]>([]);
  return {
    chosen,
    clear: () => setChosen([]),
    choose(date: string) {
      haptics.choose();
      const [first] = chosen;
      if (!onSpan || !first)
        return setChosen(
          chosen.includes(date) ? chosen.filter((each) => each !== date) : [...chosen, date].sort(),
        );
      setChosen([]);
      onSpan(first < date ? { startDate: first, endDate: date } : { startDate: date, endDate: first });
    },
  };
}
