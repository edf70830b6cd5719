import { t } from '@lingui/core/macro';

import { Choice, Row, Stack } from '../../components';
import type { Offer, Paywall } from '../../hooks/useSubscription';
import { LinkButton } from './LinkButton';
import { priceLine, trialLine } from './wording';

interface Props {
  offers: Offer[];
  chosen?: Offer;
  onChoose: (id: string) => void;
  links: Paywall['links'];
}

/** The choice of period, where there is one, and the links that the stores require. */
export function Terms({ offers, chosen, onChoose, links }: Props) {
  return (
    <>
      {offers.length > 1 && (
        <Stack $gap="s" role="radiogroup" aria-label={t`How often to pay`}>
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
      {Boolean(links.terms || links.privacy) && (
        <Row $wrap style={{ justifyContent: 'center', gap: 0 }}>
          {links.terms ? <LinkButton label={t`Terms of use`} url={links.terms} /> : null}
          {links.privacy ? <LinkButton label={t`Privacy policy`} url={links.privacy} /> : null}
        </Row>
      )}
    </>
  );
}
