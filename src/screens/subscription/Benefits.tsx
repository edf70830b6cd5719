import { t } from '@lingui/core/macro';

import { Card, Fill, Icon, type IconName, Row, Text } from '../../components';
import { FREE_HISTORY_DAYS } from '../../hooks/useHistory';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useHasWatches } from '../../hooks/useWatch';
import type { Routes } from '../routes';

type Feature = NonNullable<Routes['Paywall']['wanted']>;

const benefits = (): { feature: Feature; icon: IconName; title: string; detail: string }[] => [
  {
    feature: 'backgroundArming',
    icon: 'bell',
    title: t`Arms itself`,
    detail: t`No need to open it daily`,
  },
  {
    feature: 'calendars',
    icon: 'calendar',
    title: t`Calendar sync`,
    detail: t`Events say where you wake up`,
  },
  {
    feature: 'watch',
    icon: 'watch',
    title: t({ message: 'Watch', comment: 'A smartwatch' }),
    detail: t`Tomorrow on your wrist`,
  },
  {
    feature: 'wholeHistory',
    icon: 'clock',
    title: t`Whole History`,
    detail: t`Beyond the last ${FREE_HISTORY_DAYS} days`,
  },
];

/** What the subscription adds, with the one that was asked for first. Nothing that is free is sold. */
export function Benefits({ wanted }: { wanted?: Feature }) {
  const unlocked = useSnapshot((snapshot) => snapshot.unlocked);
  const isEarlyUser = useSnapshot(({ settings }) => settings.earlyUser);
  const hasWatches = useHasWatches();
  const sold = benefits().filter(({ feature }) =>
    feature === 'watch' ? hasWatches : !isEarlyUser || feature === 'calendars',
  );
  sold.sort((a, b) => Number(b.feature === wanted) - Number(a.feature === wanted));
  return (
    <Card style={{ gap: 12 }} testID="paywall-benefits">
      {sold.map(({ feature, icon, title, detail }) => (
        <Row
          key={feature}
          $gap="m"
          accessible
          role="group"
          aria-label={`${title}, ${unlocked[feature] ? t`unlocked` : t`locked`}. ${detail}`}
        >
          <Icon name={icon} tone="amber" size={26} />
          <Fill>
            <Text preset="strong">{title}</Text>
            <Text preset="caption" tone="soft">
              {detail}
            </Text>
          </Fill>
          {unlocked[feature] && <Icon name="tick" tone="armed" />}
        </Row>
      ))}
    </Card>
  );
}
