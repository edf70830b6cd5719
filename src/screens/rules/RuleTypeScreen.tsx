import { t } from '@lingui/core/macro';

import { Form, Page, Rows, Section, SectionRow } from '../../components';
import { ruleTypeWords } from '../../utils/format/rules';
import { logicOf } from '../../utils/planning/ruleTypes';
import type { RuleType } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';

const headings = () => ({
  range: t`On certain dates`,
  repeating: t`Again and again`,
  last: t`When nothing else says`,
});

/** The first step of a new rule. A form never changes its type, so no tap can empty one. */
export function RuleTypeScreen({ navigation }: ScreenProps<'RuleType'>) {
  const words = ruleTypeWords();
  const types = Object.keys(words) as RuleType[];
  return (
    <Page title={t`Rule type`} onBack={navigation.goBack}>
      <Form compact>
        {Object.entries(headings()).map(([tier, title]) => (
          <Section key={tier} title={title}>
            <Rows>
              {types
                .filter((type) => logicOf({ type }).tier === tier)
                .map((type) => (
                  <SectionRow
                    key={type}
                    title={words[type].name}
                    detail={words[type].help}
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
