// The commands that change kinds of day.
import { withoutKind } from '../../planning/kindRules';
import { cleanName } from '../../planning/names';
import { renumbered } from '../../planning/ruleOrder';
import type { DayKind } from '../../planning/types';
import { validateDayKind } from '../../planning/validation';
import * as inputs from '../../storage/inputs';
import { saveSettings, type Stored } from '../../storage/stored';
import { unless, type Verdict } from './verdict';

/** A kind keeps its sort, since its links have found their events by it. */
export function judgeDayKind(draft: DayKind, { dayKinds }: Stored): Verdict {
  const index = dayKinds.findIndex(({ id }) => id === draft.id);
  const dayKind = { ...draft, name: cleanName(draft.name), sort: dayKinds[index]?.sort ?? draft.sort };
  return unless(validateDayKind(draft, dayKinds), (db) =>
    inputs.replaceDayKinds(
      db,
      index === -1 ? [...dayKinds, dayKind] : dayKinds.map((old, at) => (at === index ? dayKind : old)),
    ),
  );
}

export const judgeDeleteDayKind = (id: string, { dayKinds, rules, changes, settings }: Stored): Verdict => ({
  async write(db) {
    await inputs.replaceDayKinds(
      db,
      dayKinds.filter((each) => each.id !== id),
    );
    await inputs.replaceRules(db, renumbered(withoutKind(rules, id)));
    if (settings.publicHolidays?.dayKindId === id) await saveSettings(db, { publicHolidays: null });
    const chosen = changes.filter(({ dayKindId }) => dayKindId === id);
    await inputs.saveChanges(
      db,
      chosen.map((change) => ({ ...change, dayKindId: null })),
    );
  },
});
