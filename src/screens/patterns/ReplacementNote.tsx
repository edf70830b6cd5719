import { Note } from '../../components';
import { useFirstMorning, usePlanInputs } from '../../hooks/useSnapshot';
import { counted, shortDate } from '../../utils/format/dates';
import { ruleTitle } from '../../utils/format/rules';
import { addDays } from '../../utils/planning/days';
import { planMornings } from '../../utils/planning/planMorning';
import { contextIdOf } from '../../utils/planning/plans';
import { replaceRepeating } from '../../utils/planning/replaceRepeating';
import type { Rule } from '../../utils/planning/types';

const COMPARED_MORNINGS = 56;
const NAMED = 3;

const someOf = (names: string[]) =>
  names.slice(0, NAMED).join(', ') + (names.length > NAMED ? ` and ${names.length - NAMED} more` : '');

interface Props {
  old: Rule[];
  pattern: Rule[];
  from: string;
}

/** What choosing the pattern changes, for someone who has repeating rules already. */
export function ReplacementNote({ old, pattern, from }: Props) {
  const inputs = usePlanInputs();
  const first = useFirstMorning();
  const rules = replaceRepeating(inputs.rules, pattern, from, first);
  const before = planMornings(from, COMPARED_MORNINGS, inputs);
  const changed = planMornings(from, COMPARED_MORNINGS, { ...inputs, rules }).flatMap((plan, day) => {
    const was = before[day];
    return was && contextIdOf(was) === contextIdOf(plan) ? [] : shortDate(addDays(from, day));
  });
  const effect =
    changed.length === 0
      ? 'No morning changes in the first eight weeks.'
      : `In the first eight weeks ${counted(changed.length, 'morning')} ${changed.length === 1 ? 'changes' : 'change'}: ${someOf(changed)}.`;
  return (
    <Note>{`This replaces ${someOf(old.map((rule) => `“${ruleTitle(rule)}”`))}. ${effect} Date ranges and your changes to single mornings stay.`}</Note>
  );
}
