import type { Outcome } from './verdict';

export type Tally<Key extends string = string> = Partial<Record<Key, number>>;

export const add = <Key extends string>(tally: Tally<Key>, key: Key, count = 1) =>
  void (tally[key] = (tally[key] ?? 0) + count);

export interface Result {
  faults: string[];
  /** What became of the mornings, apart from and during long absences. */
  present: Tally<Outcome>;
  absent: Tally<Outcome>;
  /** How often each kind of thing was done to the app. */
  events: Tally;
}
