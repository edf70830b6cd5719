// What saving the editor's draft would do.
import { useMemo } from 'react';

import { Remark, Stack, Text } from '../../components';
import type { TriedLink } from '../../hooks/useCalendarLink';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { linkInWords, lossesInWords, RULE_MARKS, ruleDetail, ruleTitle } from '../../utils/format/rules';
import { dateOf, daysBetween } from '../../utils/planning/days';
import { hasFaults } from '../../utils/planning/faults';
import { firstCovered, lossesAround, markRules, withRule } from '../../utils/planning/ruleOrder';
import type { Rule, RuleDraft } from '../../utils/planning/types';
import { cleanRule, validateRule } from '../../utils/planning/validation';
import { markedBy } from '../../utils/planning/votes';
import { DoubleOddWeekNote } from './DoubleOddWeekNote';
import { LinkOutcome } from './LinkOutcome';
import { MorningsPreview } from './MorningsPreview';

/** The rule that the draft stands for, the list with it saved, and its mark there. Null until the draft is whole. */
export function useOnceSaved(draft: RuleDraft) {
  const stored = useSnapshot(({ contexts, rules, calendars }) => ({ contexts, rules, calendars }));
  const first = useFirstMorning();
  return useMemo(() => {
    if (hasFaults(validateRule(draft, stored))) return null;
    const rule = cleanRule(draft);
    const rules = withRule(stored.rules, rule, first);
    return { rule, rules, mark: markRules(rules, first)[rules.findIndex(({ id }) => id === rule.id)] };
  }, [draft, stored, first]);
}

export type OnceSaved = NonNullable<ReturnType<typeof useOnceSaved>>;

/** The whole rule in a line beside Save, so that no field that has scrolled away is saved unseen. */
export function RuleSummary({ rule }: { rule: Rule }) {
  const sources = useSnapshot(({ calendarSources }) => calendarSources);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  return (
    <Text preset="label" testID="rule-summary">
      {[ruleTitle(rule), ruleDetail(rule, hour12), linkInWords(rule, sources)].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Which mornings change, and why the rule does nothing if that is so. */
export function RuleChanges({ saved: { rules, mark }, link }: { saved: OnceSaved; link: TriedLink }) {
  const changes = useChangedMornings({ rules, calendars: link.calendars });
  return (
    <Stack $gap="xs" testID="rule-changes">
      {mark && (
        <Remark icon="warning" tone="answer">
          {RULE_MARKS[mark]}
        </Remark>
      )}
      <Text preset="caption">{changes}</Text>
    </Stack>
  );
}

/** Which rule loses mornings to which. */
export function RuleLosses({ saved: { rule, rules, mark } }: { saved: OnceSaved }) {
  const first = useFirstMorning();
  const words = useMemo(() => lossesInWords(lossesAround(rule, rules, first), rule.id), [rule, rules, first]);
  return words && !mark ? (
    <Remark icon="info" tone="soft">
      {words}
    </Remark>
  ) : null;
}

/** Unless the rule's first morning is in view from Home's, the preview goes to where it is. */
function previewStart(rule: Rule, { calendars }: TriedLink, first: string) {
  const [firstMarked] = rule.type === 'calendar' ? markedBy(rule, calendars.links, first) : [];
  const covered = firstMarked === undefined ? firstCovered(rule, first) : dateOf(firstMarked);
  return covered && daysBetween(first, covered) >= 7 ? covered : first;
}

/** The rule's first mornings, or the coming ones as they are while the draft is not whole. */
export function RulePreview({ saved, link }: { saved: OnceSaved | null; link: TriedLink }) {
  const first = useFirstMorning();
  const from = saved ? previewStart(saved.rule, link, first) : first;
  return (
    <Stack $gap="xs">
      <MorningsPreview from={from} weeks={2} rules={saved?.rules} calendars={link.calendars} />
      {saved && <LinkOutcome rule={saved.rule} rules={saved.rules} link={link} />}
      {saved && <DoubleOddWeekNote rules={[saved.rule]} from={from} />}
    </Stack>
  );
}
