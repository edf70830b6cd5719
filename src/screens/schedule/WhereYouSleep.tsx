import { useNavigation } from '@react-navigation/native';

import { Rows, Section, SectionRow } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { ruleDetail, ruleTitle } from '../../utils/format/rules';
import { hasEnded } from '../../utils/planning/ruleOrder';
import type { Navigation } from '../routes';
import { RulePlaces, RuleRemarks } from '../rules/RuleLines';
import type { Listing } from './listing';
import { useFirstRows } from './useFirstRows';

export function WhereYouSleep({ rules, from, markOf }: Listing) {
  const navigation = useNavigation<Navigation>();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const current = rules.filter((rule) => rule.type !== 'dateRange' && !hasEnded(rule, rules, from));
  const [others, more] = useFirstRows(current, 'schedule-more-rules');
  return (
    <Section title="Where you sleep">
      <Rows>
        {others.map((rule) => (
          <SectionRow
            key={rule.id}
            title={ruleTitle(rule)}
            detail={ruleDetail(rule, hour12)}
            onPress={() => navigation.navigate('RuleEditor', { id: rule.id })}
            testID="rule-edit"
          >
            <RulePlaces rule={rule} />
            <RuleRemarks rule={rule} mark={markOf(rule.id)} />
          </SectionRow>
        ))}
        {more}
        <SectionRow
          title="Choose a pattern"
          detail="Week on, week off, 2-2-3 and more"
          onPress={() => navigation.navigate('Patterns')}
          testID="rules-pattern"
        />
      </Rows>
    </Section>
  );
}
