import { t } from '@lingui/core/macro';

import { Button, Card, Text, Toggle } from '../../components';
import { usePracticeStore, useSubscriptionStatus } from '../../hooks/useSubscription';
import { space } from '../../utils/theme/theme';

export function PracticeCaption() {
  if (!usePracticeStore()) return null;
  return (
    <Text
      preset="caption"
      tone="answer"
      centred
      style={{ marginTop: space.s }}
    >{t`Practice store. Nothing is charged.`}</Text>
  );
}

export function PracticeControls() {
  const practice = usePracticeStore();
  const { isActive, kind } = useSubscriptionStatus();
  if (!practice) return null;
  return (
    <Card $gap="xs" style={{ marginTop: space.s }}>
      <Text
        preset="caption"
        tone="soft"
      >{t`A preview has no app store, so nothing is charged. Make this one misbehave:`}</Text>
      <Toggle
        label={t`Store is unreachable`}
        on={practice.isUnreachable}
        onChange={(isUnreachable) => practice.set({ isUnreachable })}
        testID="practice-unreachable"
      />
      <Toggle
        label={t`Cancel each purchase`}
        on={practice.cancelsPurchases}
        onChange={(cancelsPurchases) => practice.set({ cancelsPurchases })}
        testID="practice-cancel"
      />
      {isActive && (
        <Button
          kind="outlined"
          label={kind === 'trial' ? t`End the trial` : t`End the subscription`}
          onPress={practice.endSubscription}
          testID="practice-end"
        />
      )}
    </Card>
  );
}
