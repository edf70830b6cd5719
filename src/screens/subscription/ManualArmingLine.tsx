import { useNavigation } from '@react-navigation/native';

import { Remark, Touchable } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { space } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

/** The target reaches into the gaps around the line, so that Home grows by little more than its words. */
const LINE = { alignSelf: 'center', maxWidth: '100%', marginVertical: -space.m } as const;

export function ManualArmingLine() {
  const navigation = useNavigation<Navigation>();
  if (useSnapshot(({ unlocked }) => unlocked.backgroundArming)) return null;
  return (
    <Touchable
      accessibilityHint="Opens the subscription, which arms every morning by itself"
      onPress={() => navigation.navigate('Paywall', { wanted: 'backgroundArming' })}
      style={LINE}
      testID="home-manual-arming"
    >
      <Remark icon="lock" tone="soft">
        Open the app each day to stay armed
      </Remark>
    </Touchable>
  );
}
