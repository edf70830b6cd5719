import { randomUUID } from 'expo-crypto';

import {
  Button,
  Card,
  Choice,
  ConfirmDiscard,
  ConfirmedButton,
  ErrorText,
  Form,
  MorningsPreview,
  Note,
  Page,
  Remark,
  Stack,
  Toggle,
} from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useFirstMorning, usePlanInputs } from '../../hooks/useSnapshot';
import { RULE_MARKS, RULE_TYPE_NAMES } from '../../utils/format/rules';
import { markRules, withRule } from '../../utils/planning/ruleOrder';
import type { Rule, RuleType } from '../../utils/planning/types';
import { cleanRule, hasErrors, validateRule } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';
import { RuleDates } from './RuleDates';
import { RulePlaces } from './RulePlaces';

const TYPES: [RuleType, string][] = [
  ['alternatingWeeks', 'Places take turns, week by week'],
  ['weekdays', 'The same mornings every week'],
  ['dateRange', 'A holiday or a one-off stay'],
];

const newRule = (firstMorning: string): Rule => ({
  id: randomUUID(),
  order: 0,
  type: 'alternatingWeeks',
  contextIds: [],
  anchorDate: firstMorning,
  weekdays: null,
  startDate: firstMorning,
  endDate: null,
  enabled: true,
});

export function RuleEditorScreen({ navigation, route }: ScreenProps<'RuleEditor'>) {
  const inputs = usePlanInputs();
  const from = useFirstMorning();
  const saved = inputs.rules.find(({ id }) => id === route.params.id);
  const { draft, change, errors, finish, discarding } = useDraft(() => saved ?? newRule(from));

  // Only alternating weeks use more than the first place, but a look at another type forgets none.
  const rule =
    draft.type === 'alternatingWeeks' ? draft : { ...draft, contextIds: draft.contextIds.slice(0, 1) };
  const isComplete = !hasErrors(validateRule(rule, inputs));
  const rules = isComplete ? withRule(inputs.rules, cleanRule(rule)) : inputs.rules;
  const mark = isComplete ? markRules(rules, from)[rules.findIndex(({ id }) => id === rule.id)] : null;

  return (
    <Page
      title={route.params.id ? 'Edit rule' : 'New rule'}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          <Button label="Save" onPress={() => finish({ type: 'saveRule', rule })} testID="rule-save" />
        </>
      }
    >
      <Form>
        <Stack $gap="s" role="radiogroup" aria-label="Kind of rule">
          {TYPES.map(([type, hint]) => (
            <Choice
              key={type}
              label={RULE_TYPE_NAMES[type]}
              hint={hint}
              selected={type === rule.type}
              onPress={() => change({ type }, ...Object.keys(errors))}
              testID={`rule-type-${type}`}
            />
          ))}
        </Stack>
        <Remark icon="info" tone="soft">
          Days and dates name the morning you wake up, not the night before. A Friday handover starts on
          Saturday.
        </Remark>
        <RulePlaces
          rule={rule}
          contexts={inputs.contexts}
          error={errors.contextIds}
          onChange={(contextIds) => change({ contextIds })}
        />
        <RuleDates rule={rule} errors={errors} onChange={change} />
        {mark && mark !== 'off' && <Note>{RULE_MARKS[mark]}</Note>}
        <MorningsPreview from={from} inputs={{ ...inputs, rules }} />
        {saved && (
          <Stack $gap="s">
            <Card>
              <Toggle label="Use this rule" on={rule.enabled} onChange={(enabled) => change({ enabled })} />
            </Card>
            <ConfirmedButton
              label="Delete this rule"
              question={{
                title: 'Delete this rule?',
                detail: 'Its mornings go to the next rule that matches. If none does, the app asks.',
                confirmLabel: 'Delete',
              }}
              onPress={() => finish({ type: 'deleteRule', id: rule.id })}
              testID="rule-delete"
            />
          </Stack>
        )}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
