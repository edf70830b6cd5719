import { Note } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { ruleTitle } from '../../utils/format/rules';
import { replaceRepeating } from '../../utils/planning/replaceRepeating';
import type { Rule } from '../../utils/planning/types';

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
  const saved = useSnapshot((snapshot) => snapshot.rules);
  const first = useFirstMorning();
  const rules = replaceRepeating(saved, pattern, from, first);
  const changes = useChangedMornings({ rules });
  const titles = someOf(old.map((rule) => `“${ruleTitle(rule)}”`));
  return (
    <Note>{`This replaces ${titles}. Date ranges and your changes to single mornings stay.\n${changes}`}</Note>
  );
}
