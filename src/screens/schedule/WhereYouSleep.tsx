import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Rows, Section, SectionRow } from '../../components';
import { useSavedPatterns } from '../../hooks/useSavedPatterns';
import { useSnapshot } from '../../hooks/useSnapshot';
import { ruleDetail, ruleTitle } from '../../utils/format/rules';
import { patternDetail, patternTitle, type SavedPattern } from '../../utils/patterns';
import { hasLink } from '../../utils/planning/links';
import { hasEnded } from '../../utils/planning/ruleOrder';
import { isLast } from '../../utils/planning/ruleTypes';
import type { Rule } from '../../utils/planning/types';
import type { Navigation } from '../routes';
import { MarkRemark, RulePlaces, RuleRemarks } from '../rules/RuleLines';
import type { Listing } from './listing';
import { useFirstRows } from './useFirstRows';

type RowProps = Pick<Listing, 'markOf'>;

function PatternRow({ saved, markOf }: RowProps & { saved: SavedPattern }) {
  const navigation = useNavigation<Navigation>();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const today = useSnapshot(({ now }) => now.date);
  const isHidden = saved.rules.every(({ id }) => markOf(id) === 'hidden');
  const link = saved.rules.find(hasLink);
  return (
    <SectionRow
      title={patternTitle(saved)}
      detail={isHidden ? undefined : patternDetail(saved, contexts, today)}
      onPress={() => navigation.navigate('SavedPattern', { id: saved.id })}
      testID="schedule-pattern"
    >
      {link && <RulePlaces rule={link} />}
      {link && <RuleRemarks rule={link} mark={markOf(link.id)} />}
      {isHidden && <MarkRemark mark="hidden" />}
    </SectionRow>
  );
}

function RuleRow({ rule, markOf }: RowProps & { rule: Rule }) {
  const navigation = useNavigation<Navigation>();
  return (
    <SectionRow
      title={ruleTitle(rule)}
      detail={useSnapshot(({ hour12 }) => ruleDetail(rule, hour12))}
      onPress={() => navigation.navigate('RuleEditor', { id: rule.id })}
      testID="rule-edit"
    >
      <RulePlaces rule={rule} />
      <RuleRemarks rule={rule} mark={markOf(rule.id)} />
    </SectionRow>
  );
}

const rank = (rule: Rule) => (rule.type === 'calendar' ? 0 : isLast(rule) ? 1 : 2);

/** The patterns, and then the links, the usual place and the repeating rules that are part of none. */
export function WhereYouSleep({ rules, from, markOf }: Listing) {
  const navigation = useNavigation<Navigation>();
  const patterns = useSavedPatterns();
  const inPatterns = new Set(patterns.flatMap((saved) => saved.rules.map(({ id }) => id)));
  // A range's link goes on after its dates, so it must not fold away with them.
  const isListedByDate = (rule: Rule) =>
    rule.type === 'dateRange' && !(hasLink(rule) && !rule.repeat && rule.endDate < from);
  const [others, more] = useFirstRows(
    rules
      .filter((rule) => !inPatterns.has(rule.id) && !isListedByDate(rule) && !hasEnded(rule, rules, from))
      .sort((a, b) => rank(a) - rank(b)),
    'schedule-more-rules',
  );
  const choose = { onPress: () => navigation.navigate('Patterns'), testID: 'rules-pattern' };
  return (
    <Section
      title={t`Where you sleep`}
      action={patterns.length > 0 ? { label: t`New pattern`, ...choose } : undefined}
    >
      <Rows>
        {patterns.map((saved) => (
          <PatternRow key={saved.id} saved={saved} markOf={markOf} />
        ))}
        {others.map((rule) => (
          <RuleRow key={rule.id} rule={rule} markOf={markOf} />
        ))}
        {more}
        {patterns.length === 0 && (
          <SectionRow title={t`Choose a pattern`} detail={t`Week on, week off, 2-2-3 and more`} {...choose} />
        )}
      </Rows>
    </Section>
  );
}
