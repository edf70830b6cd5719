import { useNavigation } from '@react-navigation/native';

import { Choice } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Navigation } from '../routes';

export function WatchRow() {
  const navigation = useNavigation<Navigation>();
  const isUnlocked = useSnapshot(({ unlocked }) => unlocked.watch);
  return (
    <Choice
      label="Watch"
      hint={isUnlocked ? 'Tomorrow on your wrist' : 'With the subscription. Widgets are free.'}
      leadingIcon="watch"
      icon={isUnlocked ? 'next' : 'lock'}
      onPress={() =>
        isUnlocked ? navigation.navigate('Watch') : navigation.navigate('Paywall', { wanted: 'watch' })
      }
      testID="settings-watch"
    />
  );
}
