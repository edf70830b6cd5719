import { useMemo } from 'react';

import { Remark, Stack, Text } from '../../components';
import { useFirstMorning, usePlanInputs } from '../../hooks/useSnapshot';
import { lossesInWords, RULE_MARKS, ruleDetail, ruleTitle } from '../../utils/format/rules';
import { daysBetween } from '../../utils/planning/days';
import { firstCovered, lossesAround, markRules, withRule } from '../../utils/planning/ruleOrder';
import type { RuleDraft } from '../../utils/planning/types';
import { cleanRule, hasErrors, validateRule } from '../../utils/planning/validation';
import { DoubleOddWeekNote } from './DoubleOddWeekNote';
import { MorningsPreview } from './MorningsPreview';

/** The whole draft in a line beside Save, so that no field that has scrolled away is saved unseen. */
export function RuleSummary({ draft }: { draft: RuleDraft }) {
  const inputs = usePlanInputs();
  if (hasErrors(validateRule(draft, inputs))) return null;
  const rule = cleanRule(draft);
  return (
    <Text preset="label" testID="rule-summary">
      {[ruleTitle(rule), ruleDetail(rule, inputs.hour12 ?? false)].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** What saving the draft would do: its first mornings, and which rule loses mornings to which. */
export function RuleOutcome({ draft }: { draft: RuleDraft }) {
  const inputs = usePlanInputs();
  const first = useFirstMorning();
  const { rule, rules, from, mark, losses } = useMemo(() => {
    if (hasErrors(validateRule(draft, inputs))) return { rules: inputs.rules, from: first };
    const cleaned = cleanRule(draft);
    const all = withRule(inputs.rules, cleaned, first);
    const covered = firstCovered(cleaned, first);
    return {
      rule: cleaned,
      rules: all,
      // Unless its first morning is in view from Home's, the preview goes to where it is.
      from: daysBetween(first, covered) < 7 ? first : covered,
      mark: markRules(all, first)[all.findIndex(({ id }) => id === draft.id)],
      losses: lossesInWords(lossesAround(cleaned, all, first), draft.id),
    };
  }, [draft, inputs, first]);
  const words = mark ? RULE_MARKS[mark] : losses;
  return (
    <Stack $gap="xs">
      <MorningsPreview from={from} weeks={2} rules={rules} />
      {words ? (
        <Remark icon={mark ? 'warning' : 'info'} tone={mark ? 'answer' : 'soft'}>
          {words}
        </Remark>
      ) : null}
      {rule && <DoubleOddWeekNote rules={[rule]} from={from} />}
    </Stack>
  );
}
