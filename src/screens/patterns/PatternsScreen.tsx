import { t } from '@lingui/core/macro';

import { Button, Form, Page, Text } from '../../components';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { NO_PATTERN, type Pattern } from '../../utils/patterns';
import { repeatingFrom } from '../../utils/planning/replaceRepeating';
import type { ScreenProps } from '../routes';
import { afterPattern } from './afterPattern';
import { PatternCards } from './PatternCards';

export function PatternsScreen({ navigation, route: { params } }: ScreenProps<'Patterns'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const first = useFirstMorning();
  const hasPattern = useSnapshot(({ rules }) => repeatingFrom(rules, first).length > 0);
  const open = ({ id }: Pattern) => navigation.navigate('NewPattern', { ...params, patternId: id });
  return (
    <Page
      title={t`Your pattern`}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`No pattern: ask me each evening`}
          kind="quiet"
          onPress={() => (hasPattern ? open(NO_PATTERN) : afterPattern(navigation, params?.isSettingUp))}
          testID="pattern-skip"
        />
      }
    >
      <Form compact>
        <Text tone="soft">{t`How do your nights go? Choose the closest. You can change nights and add holidays later.`}</Text>
        <PatternCards contexts={contexts} onChoose={open} />
      </Form>
    </Page>
  );
}
