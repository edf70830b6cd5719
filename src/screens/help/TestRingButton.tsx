import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Button, ErrorText, Stack } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';
import { type PlaceStyle, useStartTestRing } from '../../hooks/useTestRing';
import type { Navigation } from '../routes';
import { REFUSALS } from './testRingWords';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'height' | 'testID'> {
  /** A place's sound, saved or not. Without it, the test sounds as the next alarm will. */
  ringStyle?: PlaceStyle;
}

/** Starts a test ring and opens its screen, or says why it cannot. */
export function TestRingButton({ ringStyle, ...button }: Props) {
  const navigation = useNavigation<Navigation>();
  const { start, refusal } = useStartTestRing(ringStyle);
  const { openSettings } = useAlarmAccess();
  async function startAndShow() {
    if (await start()) navigation.navigate('TestRing', { ringStyle });
  }
  return (
    <Stack $gap="s">
      <ErrorText message={refusal ? t(REFUSALS[refusal]) : undefined} />
      {refusal === 'ERR_ALARM_PERMISSION' ? (
        <Button
          label={t`Open settings`}
          kind="outlined"
          tone="answer"
          onPress={() => openSettings('alarms')}
        />
      ) : (
        <Button icon="bell" onPress={startAndShow} {...button} />
      )}
    </Stack>
  );
}
