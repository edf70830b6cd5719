import { useMemo, useState } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import {
  Button,
  ErrorText,
  Fill,
  MorningsPreview,
  Page,
  pageContent,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDragGesture } from '../../hooks/useDragGesture';
import { useFirstMorning, usePlanInputs } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { markRules, withRuleMoved } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { MAX_RULES, TOO_MANY_RULES } from '../../utils/planning/validation';
import { space } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';
import { RuleCard } from './RuleCard';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const inputs = usePlanInputs();
  const from = useFirstMorning();
  const { submit, errors } = useSubmit();
  const panGesture = useDragGesture();
  // A dropped rule stays where it was dropped while the move is being saved.
  const [moving, setMoving] = useState<Rule[] | null>(null);
  const [triedPastLimit, setTriedPastLimit] = useState(false);
  const rules = moving ?? inputs.rules;
  const marks = useMemo(() => markRules(rules, from), [rules, from]);
  const isFull = rules.length >= MAX_RULES;

  async function move(position: number, index: number) {
    const id = rules[position]?.id;
    if (!id) return;
    setMoving(withRuleMoved(rules, id, index));
    await submit({ type: 'moveRule', id, index });
    setMoving(null);
  }

  return (
    <Page
      title="Rules"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={isFull && triedPastLimit ? TOO_MANY_RULES : errors.form} />
          <Row>
            <Fill>
              <Button
                label="Add rule"
                icon="plus"
                kind={rules.length > 0 ? 'outlined' : 'filled'}
                onPress={() => (isFull ? setTriedPastLimit(true) : navigation.navigate('RuleEditor', {}))}
                testID="rule-add"
              />
            </Fill>
            <Fill>
              <Button
                label="Done"
                kind={rules.length > 0 ? 'filled' : 'outlined'}
                onPress={() => navigation.popTo('Home')}
                testID="rules-done"
              />
            </Fill>
          </Row>
        </>
      }
    >
      <ReorderableList
        data={rules}
        keyExtractor={({ id }) => id}
        panGesture={panGesture}
        onReorder={({ from: position, to }) => move(position, to)}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Text tone="soft" style={{ marginBottom: space.m }}>
            {rules.length > 0
              ? 'The first rule that matches a morning wins. If none does, the app asks.'
              : 'Rules say where you wake up, such as week on, week off. Without one, the app asks every evening.'}
          </Text>
        }
        ListFooterComponent={
          <Stack style={{ marginTop: space.m }}>
            <MorningsPreview from={from} inputs={{ ...inputs, rules }} />
          </Stack>
        }
        renderItem={({ item, index }) => (
          <RuleCard
            rule={item}
            contexts={inputs.contexts}
            mark={marks[index] ?? null}
            onEdit={() => navigation.navigate('RuleEditor', { id: item.id })}
            onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
            onMoveDown={index < rules.length - 1 ? () => move(index, index + 1) : undefined}
          />
        )}
      />
    </Page>
  );
}
