import { useMemo, useState } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import { Button, Choice, ErrorText, Fill, Page, pageContent, Row, Stack, Text } from '../../components';
import { useDragGesture } from '../../hooks/useDragGesture';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { counted } from '../../utils/format/dates';
import { faultWords } from '../../utils/format/faults';
import { replacementOf } from '../../utils/planning/replacement';
import { isLast } from '../../utils/planning/ruleTypes';
import { hasEnded, markRules, withRuleMoved } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { MAX_RULES } from '../../utils/planning/validation';
import { space } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';
import { ConfirmRemoval } from './ConfirmRemoval';
import { MorningsPreview } from './MorningsPreview';
import { RuleCard } from './RuleCard';

const isMovable = (rule: Rule | undefined) => rule !== undefined && !isLast(rule);

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const saved = useSnapshot((snapshot) => snapshot.rules);
  const from = useFirstMorning();
  const { submit, errors, refuse } = useSubmit();
  const dragging = useDragGesture(move);
  // A dropped rule stays where it was dropped while the move is being saved.
  const [moving, setMoving] = useState<Rule[] | null>(null);
  const [showsPast, setShowsPast] = useState(false);
  const [switchingOff, setSwitchingOff] = useState<string | null>(null);
  const rules = moving ?? saved;
  const marks = useMemo(() => markRules(rules, from), [rules, from]);
  const current = useMemo(() => rules.filter((rule) => !hasEnded(rule, rules, from)), [rules, from]);
  const past = rules.length - current.length;
  const listed = useMemo(
    () => (showsPast ? [...current, ...rules.filter((rule) => hasEnded(rule, rules, from))] : current),
    [showsPast, current, rules, from],
  );

  async function move(position: number, to: number) {
    const [rule, displaced] = [current[position], current[to] ?? current.at(-1)];
    if (!rule || !displaced) return;
    const index = rules.indexOf(displaced);
    setMoving(withRuleMoved(rules, rule.id, index));
    await submit({ type: 'moveRule', id: rule.id, index });
    setMoving(null);
  }

  const mover = (position: number, to: number) =>
    isMovable(current[position]) && isMovable(current[to]) ? () => move(position, to) : undefined;

  return (
    <Page
      title="Rules"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          <Row>
            <Fill>
              <Button
                label="Add rule"
                icon="plus"
                kind="quiet"
                onPress={() =>
                  rules.length >= MAX_RULES
                    ? refuse({ form: faultWords('tooManyRules') })
                    : navigation.navigate('RuleEditor', {})
                }
                testID="rule-add"
              />
            </Fill>
            <Fill>
              <Button label="Done" onPress={() => navigation.popTo('Home')} testID="rules-done" />
            </Fill>
          </Row>
        </>
      }
    >
      <ReorderableList
        data={listed}
        {...dragging}
        initialNumToRender={4}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Stack style={{ marginBottom: space.s }}>
            <MorningsPreview from={from} weeks={3} rules={rules} />
            <Choice
              label="Choose a pattern"
              hint="Week on, week off, 2-2-3 and more"
              icon="next"
              onPress={() => navigation.navigate('Patterns')}
              testID="rules-pattern"
            />
            <Text preset="caption" tone="soft">
              {current.length > 0
                ? 'The first rule that matches a morning wins. If none does, the app asks.'
                : 'Without a rule, the app asks every evening.'}
            </Text>
          </Stack>
        }
        ListFooterComponent={
          past > 0 ? (
            <Button
              label={`${showsPast ? 'Hide' : 'Show'} ${counted(past, 'past rule')}`}
              icon={showsPast ? 'up' : 'down'}
              kind="plain"
              onPress={() => setShowsPast(!showsPast)}
              testID="rules-past"
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <RuleCard
            rule={item}
            mark={marks[rules.indexOf(item)] ?? null}
            replacement={replacementOf(item, rules)}
            onEdit={() => navigation.navigate('RuleEditor', { id: item.id })}
            onSwitch={(enabled) =>
              enabled ? submit({ type: 'switchRule', id: item.id, enabled }) : setSwitchingOff(item.id)
            }
            onUp={mover(index, index - 1)}
            onDown={mover(index, index + 1)}
          />
        )}
      />
      {switchingOff && (
        <ConfirmRemoval
          id={switchingOff}
          action="switchOff"
          onConfirm={() => submit({ type: 'switchRule', id: switchingOff, enabled: false })}
          onCancel={() => setSwitchingOff(null)}
        />
      )}
    </Page>
  );
}
