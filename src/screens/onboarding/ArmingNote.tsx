import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Button, Card, StatusLine, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

/** How the mornings after the first get armed. */
export function ArmingNote() {
  const navigation = useNavigation<Navigation>();
  const armsItself = useSnapshot(({ unlocked }) => unlocked.backgroundArming);
  const hadSubscription = useSnapshot(({ subscription: { kind } }) => kind !== 'never' && kind !== 'unknown');
  const isArmed = useSnapshot(({ alarm }) => alarm !== null);
  if (armsItself && !isArmed) return null;
  if (armsItself) {
    return (
      <Card $gap="s" testID="setup-arming">
        <StatusLine icon="repeat" tone="text">{t`Mornings arm themselves`}</StatusLine>
        <Text
          preset="caption"
          tone="soft"
        >{t`You can close the app. When it is unsure where a morning starts, it asks the evening before.`}</Text>
      </Card>
    );
  }
  return (
    <Card $gap="s" testID="setup-arming">
      <StatusLine icon="lock" tone="text">{t`Open the app each day`}</StatusLine>
      <Text
        preset="caption"
        tone="soft"
      >{t`That arms your next alarm, with Snooze. If you forget, an evening notification has an Arm button. Subscribe, and mornings arm themselves.`}</Text>
      <Button
        label={hadSubscription ? t`See the subscription` : t`See the free trial`}
        kind="outlined"
        height={target.least}
        onPress={() => navigation.navigate('Paywall', { wanted: 'backgroundArming' })}
        testID="setup-trial"
      />
    </Card>
  );
}
