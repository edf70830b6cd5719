import { Card, Remark, Text } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { ruleTitle } from '../../utils/format/rules';
import type { CalendarInputs, Rule } from '../../utils/planning/types';

const NAMED = 3;

const someOf = (names: string[]) =>
  names.slice(0, NAMED).join(', ') + (names.length > NAMED ? ` and ${names.length - NAMED} more` : '');

interface Edit {
  /** All the rules, once the pattern is saved. */
  rules: Rule[];
  calendars: CalendarInputs;
}

/** The next morning that saving the pattern changes, to stand beside Save. */
export function ChangesInBrief(edit: Edit) {
  const changes = useChangedMornings(edit, true);
  return (
    <Text preset="caption" aria-live="polite" testID="pattern-changes">
      {changes}
    </Text>
  );
}

/** Which mornings saving the pattern changes, and the repeating rules that it takes the place of. */
export function PatternChanges({ replaced, ...edit }: Edit & { replaced: Rule[] }) {
  const changes = useChangedMornings(edit);
  const titles = someOf(replaced.map((rule) => `“${ruleTitle(rule)}”`));
  return (
    <Card $gap="s">
      {replaced.length > 0 && (
        <Remark icon="warning" tone="answer">
          {`This replaces ${titles}. Breaks, dates, calendar links and your changes to single mornings stay.`}
        </Remark>
      )}
      <Text preset="caption">{changes}</Text>
    </Card>
  );
}
