import { useState } from 'react';

import { Button, Form, Page, Text } from '../../components';
import { useSnapshot, useSnapshotOnce } from '../../hooks/useSnapshot';
import { NO_PATTERN, type Pattern } from '../../utils/patterns';
import { isRange } from '../../utils/planning/ruleTypes';
import { hasEnded } from '../../utils/planning/ruleOrder';
import type { ScreenProps } from '../routes';
import { PatternCards } from './PatternCards';
import { PatternForm } from './PatternForm';

export function PatternsScreen({ navigation }: ScreenProps<'Patterns'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const replaced = useSnapshotOnce(({ rules, morning, now }) =>
    rules.filter((rule) => !isRange(rule) && !hasEnded(rule, rules, morning?.date ?? now.date)),
  );
  const [pattern, setPattern] = useState<Pattern | null>(null);
  const goHome = () => navigation.popTo('Home');

  if (pattern)
    return (
      <PatternForm pattern={pattern} replaced={replaced} onBack={() => setPattern(null)} onSaved={goHome} />
    );
  return (
    <Page
      title="Your pattern"
      onBack={navigation.goBack}
      footer={
        <Button
          label="No pattern: ask me each evening"
          kind="quiet"
          onPress={() => (replaced.length > 0 ? setPattern(NO_PATTERN) : goHome())}
          testID="pattern-skip"
        />
      }
    >
      <Form compact>
        <Text tone="soft">
          How do your nights go? Choose the closest. You can change any night, and add holidays, afterwards.
        </Text>
        <PatternCards contexts={contexts} onChoose={setPattern} />
      </Form>
    </Page>
  );
}
