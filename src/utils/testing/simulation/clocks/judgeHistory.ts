import type { Row } from '../history';
import type { Ring } from './oracle';

/** With the clock right: each ring that was stopped under it has its row, and no morning still ahead has one. */
export function judgeHistory(rings: Ring[], firstAhead: string, history: Map<string, Row[]>): string[] {
  const unlisted = rings.filter(
    ({ date, isStopped, isUnderRightClock }) =>
      isStopped && isUnderRightClock && !history.get(date)?.some(({ outcome }) => outcome === 'rang'),
  );
  const ahead = [...history.keys()].filter((date) => date >= firstAhead);
  return [
    ...unlisted.map(({ date }) => `History has lost a ring: ${date}`),
    ...ahead.map((date) => `History lists a morning that is ahead: ${date}`),
  ];
}
