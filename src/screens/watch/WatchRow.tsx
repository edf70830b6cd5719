import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Choice } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Navigation } from '../routes';

export function WatchRow() {
  const navigation = useNavigation<Navigation>();
  const isUnlocked = useSnapshot(({ unlocked }) => unlocked.watch);
  return (
    <Choice
      label={t`Watch`}
      hint={isUnlocked ? t`Tomorrow on your wrist` : t`With the subscription. Widgets are free.`}
      leadingIcon="watch"
      icon={isUnlocked ? 'next' : 'lock'}
      onPress={() =>
        isUnlocked ? navigation.navigate('Watch') : navigation.navigate('Paywall', { wanted: 'watch' })
      }
      testID="settings-watch"
    />
  );
}
