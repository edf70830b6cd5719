import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Remark, Touchable } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useIsLockedBySilence } from '../../hooks/useSubscription';
import { space } from '../../utils/theme/theme';
import type { Navigation } from '../routes';
import { LOCKED_BY_SILENCE } from './wording';

/** The target reaches into the gaps around the line, so that Home grows by little more than its words. */
const LINE = { alignSelf: 'center', maxWidth: '100%', marginVertical: -space.m } as const;

/** Home's one line about the subscription: that arming is by hand, or why the other features are locked. */
export function SubscriptionLine() {
  const navigation = useNavigation<Navigation>();
  const armsItself = useSnapshot(({ unlocked }) => unlocked.backgroundArming);
  if (useIsLockedBySilence()) {
    return (
      <Touchable
        accessibilityHint={t`Opens the subscription, and asks the store again`}
        onPress={() => navigation.navigate('Paywall', {})}
        testID="home-store-silent"
      >
        <Remark icon="lock" tone="soft">
          {t(LOCKED_BY_SILENCE)}
        </Remark>
      </Touchable>
    );
  }
  if (armsItself) return null;
  return (
    <Touchable
      accessibilityHint={t`Opens the subscription, which arms every morning by itself`}
      onPress={() => navigation.navigate('Paywall', { wanted: 'backgroundArming' })}
      style={LINE}
      testID="home-manual-arming"
    >
      <Remark icon="lock" tone="soft">{t`Open the app each day to stay armed`}</Remark>
    </Touchable>
  );
}
