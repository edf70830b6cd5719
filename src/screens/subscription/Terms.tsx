import { Platform } from 'react-native';

import { Choice, Row, Stack, Text } from '../../components';
import type { Offer, Paywall } from '../../hooks/useSubscription';
import { LinkButton } from './LinkButton';
import { priceLine, renewalTerms, trialLine } from './wording';

const STORE_NAME = Platform.select({ ios: 'the App Store', android: 'Google Play', default: 'the store' });

interface Props {
  offers: Offer[];
  chosen?: Offer;
  onChoose: (id: string) => void;
  links: Paywall['links'];
}

/** The choice of period, where there is one, and all that the stores require beside a price. */
export function Terms({ offers, chosen, onChoose, links }: Props) {
  return (
    <>
      {offers.length > 1 && (
        <Stack $gap="s" role="radiogroup" aria-label="How often to pay">
          {offers.map((offer) => (
            <Choice
              key={offer.id}
              label={priceLine(offer)}
              hint={trialLine(offer) ?? undefined}
              selected={offer === chosen}
              onPress={() => onChoose(offer.id)}
              testID={`paywall-offer-${offer.id}`}
            />
          ))}
        </Stack>
      )}
      {chosen && (
        <Text preset="caption" tone="soft" centred testID="paywall-terms">
          {renewalTerms(chosen, STORE_NAME)}
        </Text>
      )}
      {Boolean(links.terms || links.privacy) && (
        <Row $wrap style={{ justifyContent: 'center', gap: 0 }}>
          {links.terms ? <LinkButton label="Terms of use" url={links.terms} /> : null}
          {links.privacy ? <LinkButton label="Privacy policy" url={links.privacy} /> : null}
        </Row>
      )}
    </>
  );
}
