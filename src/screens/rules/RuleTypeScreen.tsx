import { Form, Page, Rows, Section, SectionRow } from '../../components';
import { RULE_TYPE_WORDS } from '../../utils/format/rules';
import type { RuleType } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';

const GROUPS: { title: string; types: RuleType[] }[] = [
  { title: 'On certain dates', types: ['dateRange', 'calendar'] },
  {
    title: 'Again and again',
    types: ['weekdays', 'alternatingWeeks', 'monthlyWeekends', 'weekParity', 'cycle'],
  },
  { title: 'When nothing else says', types: ['otherwise'] },
];

/** The first step of a new rule. A form never changes its type, so no tap can empty one. */
export function RuleTypeScreen({ navigation }: ScreenProps<'RuleType'>) {
  return (
    <Page title="Rule type" onBack={navigation.goBack}>
      <Form compact>
        {GROUPS.map(({ title, types }) => (
          <Section key={title} title={title}>
            <Rows>
              {types.map((type) => (
                <SectionRow
                  key={type}
                  title={RULE_TYPE_WORDS[type].name}
                  detail={RULE_TYPE_WORDS[type].help}
                  onPress={() => navigation.navigate('RuleEditor', { type })}
                  testID={`rule-type-${type}`}
                />
              ))}
            </Rows>
          </Section>
        ))}
      </Form>
    </Page>
  );
}
