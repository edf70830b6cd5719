import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Card, Choice, Remark } from '../../components';
import { useHasStore, useSubscriptionStatus } from '../../hooks/useSubscription';
import type { Navigation } from '../routes';
import { LinkButton } from './LinkButton';
import { statusLine } from './wording';

export function SubscriptionRow() {
  const navigation = useNavigation<Navigation>();
  const status = useSubscriptionStatus();
  if (!useHasStore()) {
    return (
      <Card testID="settings-subscription">
        <Remark icon="star" tone="soft">{t`This build has no subscription. Everything is unlocked.`}</Remark>
      </Card>
    );
  }
  const needsAttention = status.kind === 'billingIssue' || status.kind === 'unheard';
  return (
    <>
      <Choice
        label={t`Subscription`}
        hint={statusLine(status) + (status.isActive ? '' : `\n${t`Subscribe, or restore purchases`}`)}
        leadingIcon="star"
        icon={needsAttention ? 'warning' : 'next'}
        onPress={() => navigation.navigate('Paywall', {})}
        testID="settings-subscription"
      />
      {status.isActive && status.managementUrl ? (
        <LinkButton
          kind="quiet"
          label={t`Manage subscription`}
          url={status.managementUrl}
          testID="settings-manage"
        />
      ) : null}
    </>
  );
}
