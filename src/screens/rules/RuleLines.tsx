import { useMemo } from 'react';

import { Remark, Row, Text } from '../../components';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { nightsByPlace } from '../../utils/format/ruleNights';
import { linkInWords, linkMarkWords, replacementInWords, ruleMarkWords } from '../../utils/format/rules';
import { shapeOf } from '../../utils/format/stays';
import { replacementOf } from '../../utils/planning/replacement';
import type { RuleMark } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { markLink } from '../../utils/planning/votes';

/** Who has which nights. */
export function RulePlaces({ rule }: { rule: Rule }) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const from = useFirstMorning();
  const places = useMemo(() => nightsByPlace(rule, from), [rule, from]);
  return places.map(({ contextId, nights }) => {
    const context = contexts.find(({ id }) => id === contextId);
    return (
      context && (
        <Row key={context.id} $gap="xs" style={{ alignItems: 'flex-start' }}>
          <Text aria-hidden preset="caption" tone={context.colour} style={{ flexShrink: 0 }}>
            {shapeOf(context.id, contexts)}
          </Text>
          <Text preset="caption">
            {context.name}
            {nights && <Text preset="caption" tone="soft">{` · ${nights}`}</Text>}
          </Text>
        </Row>
      )
    );
  });
}

export function MarkRemark({ mark }: { mark: RuleMark }) {
  const isMeant = mark === 'off' || mark === 'ended';
  return (
    <Remark icon={isMeant ? 'info' : 'warning'} tone={isMeant ? 'soft' : 'answer'}>
      {ruleMarkWords(mark)}
    </Remark>
  );
}

/** The rule's link, the pattern that will replace it, and whatever keeps it from working. */
export function RuleRemarks({ rule, mark }: { rule: Rule; mark: RuleMark | null | undefined }) {
  const link = useSnapshot(({ calendarSources }) => linkInWords(rule, calendarSources));
  const replacement = useSnapshot(({ rules }) => rule.replacedBy && replacementOf(rule, rules));
  const [calendars, from] = [useSnapshot((snapshot) => snapshot.calendars), useFirstMorning()];
  const linkMark = useMemo(() => markLink(rule, calendars, from), [rule, calendars, from]);
  return (
    <>
      {link && (
        <Remark icon="calendar" tone="soft">
          {link}
        </Remark>
      )}
      {replacement && (
        <Remark icon="info" tone="soft">
          {replacementInWords(replacement)}
        </Remark>
      )}
      {mark && <MarkRemark mark={mark} />}
      {linkMark && !mark && (
        <Remark icon="warning" tone="answer">
          {linkMarkWords(linkMark)}
        </Remark>
      )}
    </>
  );
}
