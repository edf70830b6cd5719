import equal from 'fast-deep-equal';

import { type MorningChange, noChange } from '../planning/changes';
import type { Rule } from '../planning/types';
import type { Contents } from '../storage/checkValues';

/** What this phone has that a backup lacks, or has otherwise. */
export interface Losses {
  placeNames: string[];
  dayKindNames: string[];
  rules: number;
  /** Whether the rules that both have stand in another order. */
  ruleOrder: boolean;
  /** The changed mornings that are still ahead, earliest first. */
  changedDates: string[];
  /** Mornings of History. */
  mornings: number;
  /** Those that are connected. No backup holds a connection. */
  calendars: Contents['calendarSources'];
  settings: boolean;
}

const missingFrom = <Item>(others: Item[], items: Item[]) =>
  items.filter((item) => !others.some((other) => equal(other, item)));

const unordered = (rules: Rule[]) => rules.map(({ order: _, ...rule }) => rule);

const sharedIds = (rules: Rule[], others: Rule[]) =>
  rules.map(({ id }) => id).filter((id) => others.some((other) => other.id === id));

const partsOf = ({ contextId, dayKindId, wakeMinutes, isOff }: MorningChange) => [
  contextId,
  dayKindId,
  wakeMinutes,
  isOff,
];

/** Without the settings that a restore leaves to the phone. */
const choicesIn = ({ settings }: Contents) => ({ ...settings, backupOn: null, earlyUser: null, setUp: null });

/** `from` is the first morning that is not over. */
export function lossesOf(here: Contents, backup: Contents, from: string): Losses {
  // A morning that was put back here counts too, if the backup would change it again.
  const changed = here.changes.filter((change) => {
    const { date, turn } = change;
    const theirs = backup.changes.find((each) => each.date === date && each.turn === turn);
    return date >= from && !equal(partsOf(change), partsOf(theirs ?? noChange(date)));
  });
  const theirMornings = new Set(backup.mornings.summaries);
  return {
    placeNames: missingFrom(backup.contexts, here.contexts).map(({ name }) => name),
    dayKindNames: missingFrom(backup.dayKinds, here.dayKinds).map(({ name }) => name),
    rules: missingFrom(unordered(backup.rules), unordered(here.rules)).length,
    ruleOrder: !equal(sharedIds(here.rules, backup.rules), sharedIds(backup.rules, here.rules)),
    changedDates: [...new Set(changed.map(({ date }) => date))].sort(),
    mornings: here.mornings.summaries.filter((summary) => !theirMornings.has(summary)).length,
    calendars: here.calendarSources.filter(({ connection }) => connection !== null),
    settings: !equal(choicesIn(here), choicesIn(backup)),
  };
}
