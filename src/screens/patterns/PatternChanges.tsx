import { plural, t } from '@lingui/core/macro';

import { Card, Remark, Text } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { ruleTitle } from '../../utils/format/rules';
import type { CalendarInputs, Rule } from '../../utils/planning/types';

const NAMED = 3;

function replacesWords(rules: Rule[]) {
  const titles = rules.slice(0, NAMED).map(quotedTitle).join(', ');
  const count = rules.length - NAMED;
  return count > 0
    ? plural(count, {
        one: `This replaces ${titles} and # more.`,
        other: `This replaces ${titles} and # more.`,
      })
    : t`This replaces ${titles}.`;
}

function quotedTitle(rule: Rule) {
  const title = ruleTitle(rule);
  return t({ message: `“${title}”`, comment: 'Use the language’s own quotation marks' });
}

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
  return (
    <Card $gap="s">
      {replaced.length > 0 && (
        <Remark icon="warning" tone="answer">
          {[
            replacesWords(replaced),
            t`Breaks, dates, calendar links and your changes to single mornings stay.`,
          ].join(' ')}
        </Remark>
      )}
      <Text preset="caption">{changes}</Text>
    </Card>
  );
}
