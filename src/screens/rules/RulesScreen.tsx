import { plural, t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import { Button, ErrorText, Page, pageContent, Section, Stack, Text } from '../../components';
import { useDragGesture } from '../../hooks/useDragGesture';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { givesPlace } from '../../utils/planning/kindRules';
import { isLast } from '../../utils/planning/ruleTypes';
import { hasEnded, markRules, withRuleMoved } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { space } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';
import { AddAndDone } from './AddAndDone';
import { ConfirmRemoval } from './ConfirmRemoval';
import { RuleCard } from './RuleCard';

const isMovable = (rule: Rule | undefined) => rule !== undefined && !isLast(rule);

/** Every rule in the order in which they count. */
export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const saved = useSnapshot((snapshot) => snapshot.rules.filter(givesPlace));
  const from = useFirstMorning();
  const { submit, errors } = useSubmit();
  const dragging = useDragGesture(move);
  // A dropped rule stays where it was dropped while the move is being saved.
  const [moving, setMoving] = useState<Rule[] | null>(null);
  const [showsArrows, setShowsArrows] = useState(false);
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

  const arrows = {
    label: showsArrows ? t`Hide arrows` : t`Move with arrows`,
    onPress: () => setShowsArrows(!showsArrows),
    testID: 'rules-arrows',
  };

  return (
    <Page
      title={t`All rules`}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          <AddAndDone addID="list-add" doneID="list-done" />
        </>
      }
    >
      <ReorderableList
        data={listed}
        {...dragging}
        initialNumToRender={8}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Stack style={{ marginBottom: space.m }}>
            <Section
              title={t`First match wins`}
              action={current.filter(isMovable).length > 1 ? arrows : undefined}
            >
              <Text preset="caption" tone="soft">{t`If no rule matches a morning, the app asks.`}</Text>
            </Section>
          </Stack>
        }
        ListFooterComponent={
          past > 0 ? (
            <Button
              label={
                showsPast
                  ? plural(past, { one: 'Hide # past rule', other: 'Hide # past rules' })
                  : plural(past, { one: 'Show # past rule', other: 'Show # past rules' })
              }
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
            showsArrows={showsArrows}
            onOpen={() => navigation.navigate('RuleEditor', { id: item.id })}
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
