import { t } from '@lingui/core/macro';

import { Form, Page, Rows, Section, SectionRow } from '../../components';
import { RULE_TYPE_WORDS } from '../../utils/format/rules';
import { logicOf } from '../../utils/planning/ruleTypes';
import type { RuleType } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';

const headings = () => ({
  range: t`On certain dates`,
  repeating: t`Again and again`,
  last: t`When nothing else says`,
});
const TYPES = Object.keys(RULE_TYPE_WORDS) as RuleType[];

/** The first step of a new rule. A form never changes its type, so no tap can empty one. */
export function RuleTypeScreen({ navigation }: ScreenProps<'RuleType'>) {
  return (
    <Page title={t`Rule type`} onBack={navigation.goBack}>
      <Form compact>
        {Object.entries(headings()).map(([tier, title]) => (
          <Section key={tier} title={title}>
            <Rows>
              {TYPES.filter((type) => logicOf({ type }).tier === tier).map((type) => (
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
