import { useMemo } from 'react';

import { Remark, Stack, Text } from '../../components';
import type { TriedLink } from '../../hooks/useCalendarLink';
import { useFirstMorning, usePlanInputs, useSnapshot } from '../../hooks/useSnapshot';
import { linkInWords, lossesInWords, RULE_MARKS, ruleDetail, ruleTitle } from '../../utils/format/rules';
import { dateOf, daysBetween } from '../../utils/planning/days';
import { linksIn } from '../../utils/planning/links';
import { firstCovered, lossesAround, markRules, withRule } from '../../utils/planning/ruleOrder';
import type { RuleDraft } from '../../utils/planning/types';
import { hasFaults } from '../../utils/planning/faults';
import { cleanRule, validateRule } from '../../utils/planning/validation';
import { markedBy } from '../../utils/planning/votes';
import { DoubleOddWeekNote } from './DoubleOddWeekNote';
import { LinkOutcome } from './LinkOutcome';
import { MorningsPreview } from './MorningsPreview';

/** The whole draft in a line beside Save, so that no field that has scrolled away is saved unseen. */
export function RuleSummary({ draft }: { draft: RuleDraft }) {
  const inputs = usePlanInputs();
  const sources = useSnapshot(({ calendarSources }) => calendarSources);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  if (hasFaults(validateRule(draft, inputs))) return null;
  const rule = cleanRule(draft);
  return (
    <Text preset="label" testID="rule-summary">
      {[ruleTitle(rule), ruleDetail(rule, hour12), linkInWords(rule, sources)].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** What saving the draft would do: its first mornings, and which rule loses mornings to which. */
export function RuleOutcome({ draft, link }: { draft: RuleDraft; link: TriedLink }) {
  const { calendars } = link;
  const inputs = usePlanInputs();
  const first = useFirstMorning();
  const { rule, rules, from, mark, losses } = useMemo(() => {
    if (hasFaults(validateRule(draft, inputs))) return { rules: inputs.rules, from: first };
    const cleaned = cleanRule(draft);
    const all = withRule(inputs.rules, cleaned, first);
    const [firstMarked] = cleaned.type === 'calendar' ? markedBy(cleaned, calendars.links, first) : [];
    const covered = firstMarked === undefined ? firstCovered(cleaned, first) : dateOf(firstMarked);
    return {
      rule: cleaned,
      rules: all,
      // Unless its first morning is in view from Home's, the preview goes to where it is.
      from: daysBetween(first, covered) < 7 ? first : covered,
      mark: markRules(all, first)[all.findIndex(({ id }) => id === draft.id)],
      losses: lossesInWords(lossesAround(cleaned, all, first), draft.id),
    };
  }, [draft, inputs, first, calendars]);
  // An edit to a link takes effect at once, also on an alarm that was being held.
  const holds = linksIn(rules) === linksIn(inputs.rules) ? inputs.holds : [];
  const words = mark ? RULE_MARKS[mark] : losses;
  return (
    <Stack $gap="xs">
      <MorningsPreview from={from} weeks={2} rules={rules} calendars={calendars} holds={holds} />
      {rule && <LinkOutcome rule={rule} rules={rules} link={link} />}
      {words ? (
        <Remark icon={mark ? 'warning' : 'info'} tone={mark ? 'answer' : 'soft'}>
          {words}
        </Remark>
      ) : null}
      {rule && <DoubleOddWeekNote rules={[rule]} from={from} />}
    </Stack>
  );
}
