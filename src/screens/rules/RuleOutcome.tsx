// What saving the editor's draft would do.
import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { Card, Dialog, Icon, Remark, Row, Stack, Text, Touchable } from '../../components';
import type { TriedLink } from '../../hooks/useCalendarLink';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { lossesInWords, ruleDetail, ruleTitle } from '../../utils/format/rules';
import { dateOf, daysBetween, isRealDate } from '../../utils/planning/days';
import { hasFaults } from '../../utils/planning/faults';
import { firstCovered, lossesAround, markRules, withRule } from '../../utils/planning/ruleOrder';
import type { Rule, RuleDraft } from '../../utils/planning/types';
import { cleanRule, validateRule } from '../../utils/planning/validation';
import { markedBy } from '../../utils/planning/votes';
import { space, target } from '../../utils/theme/theme';
import { MorningsPreview } from './MorningsPreview';
import { MarkRemark, RulePlaces } from './RuleLines';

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

/** Unless the rule's first morning is in view from Home's, the preview goes to where it is. */
function previewStart(rule: Rule, { calendars }: TriedLink, first: string) {
  const [firstMarked] = rule.type === 'calendar' ? markedBy(rule, calendars.links, first) : [];
  const covered = firstMarked === undefined ? firstCovered(rule, first) : dateOf(firstMarked);
  return covered && daysBetween(first, covered) >= 6 ? covered : first;
}

interface Props {
  saved: OnceSaved;
  link: TriedLink;
}

/** The whole rule, five weeks of it, every change, and which rule loses mornings to which. */
function WholePreview({ saved: { rule, rules, mark }, link, from }: Props & { from: string }) {
  const first = useFirstMorning();
  const detail = useSnapshot(({ hour12 }) => ruleDetail(rule, hour12));
  const changes = useChangedMornings({ rules, calendars: link.calendars });
  const losses = useMemo(
    () => lossesInWords(lossesAround(rule, rules, first), rule.id),
    [rule, rules, first],
  );
  return (
    <>
      <Card $gap="xs" testID="rule-summary">
        <Text>{ruleTitle(rule)}</Text>
        {detail !== '' && (
          <Text preset="caption" tone="soft">
            {detail}
          </Text>
        )}
        <RulePlaces rule={rule} />
      </Card>
      <Text preset="caption" testID="rule-all-changes">
        {changes}
      </Text>
      {losses !== '' && !mark && (
        <Remark icon="info" tone="soft">
          {losses}
        </Remark>
      )}
      <MorningsPreview from={from} weeks={5} rules={rules} calendars={link.calendars} />
    </>
  );
}

const LINE = { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: target.least } as const;

/** The next morning that changes, and why the rule does nothing if that is so. It opens to more. */
function ChangesLine(props: Props & { from: string }) {
  const { rules, mark } = props.saved;
  const [isOpen, setIsOpen] = useState(false);
  const changes = useChangedMornings({ rules, calendars: props.link.calendars }, true);
  return (
    <>
      <Touchable
        style={LINE}
        accessibilityHint={t`Shows more`}
        onPress={() => setIsOpen(true)}
        testID="rule-changes"
      >
        <Stack $gap="xs" style={{ flex: 1 }}>
          {mark && <MarkRemark mark={mark} />}
          <Text preset="caption">{changes}</Text>
        </Stack>
        <Icon name="up" tone="soft" />
      </Touchable>
      {isOpen && (
        <Dialog
          title={t`If you save this`}
          cancelLabel={t`Back to the rule`}
          actions={null}
          onClose={() => setIsOpen(false)}
        >
          <WholePreview {...props} />
        </Dialog>
      )}
    </>
  );
}

/** A week of the rule's first mornings, or of those from its start as they are while the draft is not whole. */
export function RulePreview({
  draft,
  saved,
  link,
}: {
  draft: RuleDraft;
  saved: OnceSaved | null;
  link: TriedLink;
}) {
  const first = useFirstMorning();
  const { startDate } = draft;
  const isAhead = startDate && isRealDate(startDate) && startDate > first;
  const from = saved ? previewStart(saved.rule, link, first) : isAhead ? startDate : first;
  return (
    <Stack $gap="xs">
      {saved ? (
        <ChangesLine saved={saved} link={link} from={from} />
      ) : (
        // As tall as the line that follows it, which would otherwise rise over the field that was just tapped.
        <Row style={LINE}>
          <Text preset="caption" tone="soft">{t`Your coming mornings, as they are now`}</Text>
        </Row>
      )}
      <MorningsPreview
        from={from}
        untitled={from === first}
        rules={saved?.rules}
        calendars={link.calendars}
      />
    </Stack>
  );
}
