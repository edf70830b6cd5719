export const RANG = ['rang on time', 'rang late, once the phone was on', 'rang, and was ignored'] as const;
export const WITHOUT_ALARM = [
  'not armed, and warned of on its eve',
  'refused after a restart, and told at once',
  'the phone was off',
  'the repeat rang wrongly, as its eve had warned',
  'past the last warning that an iPhone holds',
  'fault',
] as const;
export const NOT_WANTED = [
  'wanted no alarm',
  'asked, and not answered',
  'up early',
  'lost to the date line',
] as const;

export type Outcome = (typeof RANG | typeof WITHOUT_ALARM | typeof NOT_WANTED)[number];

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
