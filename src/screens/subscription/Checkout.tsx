import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, Remark, Row, Stack, Text } from '../../components';
import type { Offer, Outcome, Paywall } from '../../hooks/useSubscription';
import { space, target } from '../../utils/theme/theme';
import { OUTCOMES, priceLine, renewalTerms } from './wording';

const SHARED = { flexGrow: 1, paddingHorizontal: space.s };

function News({ outcome }: { outcome: Outcome }) {
  const message = OUTCOMES[outcome];
  const words = message && t(message);
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  if (!words) return null;
  const icon = outcome === 'restored' ? 'tick' : outcome === 'pending' ? 'clock' : 'warning';
  return (
    <View style={{ alignSelf: 'center', maxWidth: '100%' }} testID="paywall-message">
      <Remark role="alert" icon={icon} tone={outcome === 'restored' ? 'armed' : 'answer'}>
        {words}
      </Remark>
    </View>
  );
}

function newsOf({ outcome, busy, isPending, offers }: Paywall, isUnlocked: boolean): Outcome | null {
  if (outcome || busy || isUnlocked) return outcome;
  if (isPending) return 'pending';
  if (offers === 'unreachable') return 'unreachable';
  return offers !== 'loading' && offers.length === 0 ? 'notOnSale' : null;
}

interface Props {
  paywall: Paywall;
  /** Missing while there is nothing to buy. */
  offer?: Offer;
  isUnlocked: boolean;
  onContinue?: () => void;
  onClose: () => void;
}

function MainButton({ paywall: { offers, busy, subscribe, reload }, offer, isUnlocked, onContinue }: Props) {
  if (isUnlocked)
    return onContinue && <Button label={t`Continue`} onPress={onContinue} testID="paywall-continue" />;
  if (!offer && offers !== 'loading')
    return <Button label={t`Try again`} onPress={reload} testID="paywall-retry" />;
  const action = offer?.trial ? t`Start free trial` : t`Subscribe`;
  return (
    <Button
      tone="amber"
      label={!offer ? t`Asking the store…` : busy === 'buying' ? t`Waiting for the store…` : action}
      disabled={!offer || busy !== null}
      onPress={() => offer && subscribe(offer.id)}
      testID="paywall-subscribe"
    />
  );
}

/** What the store last said, the price with its whole terms, and the ways on and out. */
export function Checkout(props: Props) {
  const { paywall, offer, isUnlocked, onClose } = props;
  const news = newsOf(paywall, isUnlocked);
  return (
    <>
      {news && <News outcome={news} />}
      {offer && (
        <Stack $centred accessible style={{ gap: 0 }}>
          <Text preset="context" centred testID="paywall-price">
            {priceLine(offer)}
          </Text>
          <Text preset="caption" tone="soft" centred testID="paywall-terms">
            {renewalTerms(offer)}
          </Text>
        </Stack>
      )}
      <MainButton {...props} />
      <Row $wrap>
        <Button
          kind="quiet"
          label={
            paywall.busy === 'restoring' ? t`Restoring…` : t({ message: 'Restore', context: 'purchases' })
          }
          aria-label={t`Restore purchases`}
          height={target.least}
          disabled={paywall.busy !== null}
          onPress={paywall.restore}
          style={SHARED}
          testID="paywall-restore"
        />
        <Button
          kind="quiet"
          label={t`Close`}
          height={target.least}
          onPress={onClose}
          style={SHARED}
          testID="paywall-close"
        />
      </Row>
    </>
  );
}
