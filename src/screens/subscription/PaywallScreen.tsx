import { msg, t } from '@lingui/core/macro';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Note, Scene, Stack, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { usePaywall, useSubscriptionStatus } from '../../hooks/useSubscription';
import { useHasWatches } from '../../hooks/useWatch';
import type { ScreenProps } from '../routes';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';
import { LinkButton } from './LinkButton';
import { PracticeCaption, PracticeControls } from './Practice';
import { Terms } from './Terms';
import { statusLine } from './wording';

/** On a screen shorter than this, for text of the usual size, a pinned checkout would leave no room for the rest. */
const PINNED_FROM_HEIGHT = 560;

const FREE = msg`Always free: places, rules, changes, widgets and backup.`;
const FREE_WITHOUT_WIDGETS = msg`Always free: places, rules, changes and backup.`;
const FREE_FOR_EARLY_USERS = msg`You were here before the subscription, so your alarms arm themselves and your whole History stays free.`;

/** Where a purchase leads. A feature without a screen of its own is on the one that opened the Paywall. */
/* eslint-disable lingui/no-unlocalized-strings -- routes */
const SCREEN_OF = {
  calendars: 'Calendars',
  watch: 'Watch',
  wholeHistory: null,
  backgroundArming: null,
} as const;
/* eslint-enable lingui/no-unlocalized-strings */

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const wanted = route.params?.wanted;
  const paywall = usePaywall();
  const status = useSubscriptionStatus();
  const free = useHasWatches() ? FREE : FREE_WITHOUT_WIDGETS;
  const canSave = useSnapshot((snapshot) => snapshot.canSave);
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= PINNED_FROM_HEIGHT;
  const [chosenId, setChosenId] = useState<string>();
  const offers = Array.isArray(paywall.offers) && !status.isActive ? paywall.offers : [];
  const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];

  const goOn = useCallback(() => {
    const screen = wanted && SCREEN_OF[wanted];
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (screen && screen !== cameFrom) navigation.replace(screen);
    else navigation.goBack();
  }, [navigation, wanted]);
  const hasBought = paywall.outcome === 'subscribed';
  useEffect(() => {
    if (hasBought) goOn();
  }, [hasBought, goOn]);

  const checkout = (
    <Checkout
      paywall={paywall}
      offer={chosen}
      isUnlocked={status.isActive && status.kind !== 'unheard'}
      onContinue={wanted && goOn}
      onClose={navigation.goBack}
    />
  );
  return (
    <Scene
      top={<PracticeCaption />}
      actions={
        <>
          <Terms offers={offers} chosen={chosen} onChoose={setChosenId} links={paywall.links} />
          {status.isActive && status.managementUrl ? (
            <LinkButton kind="quiet" label={t`Manage subscription`} url={status.managementUrl} />
          ) : null}
          {!isPinned && checkout}
          <PracticeControls />
        </>
      }
      pinned={isPinned && checkout}
    >
      <Stack $gap="xs">
        <Text preset="title" role="heading" centred>
          {status.isActive ? t`Your subscription` : t`Set it and sleep`}
        </Text>
        <Text tone="soft" centred testID="paywall-status">
          {status.kind === 'never' ? t`With the Wake Time Planner subscription` : statusLine(status)}
        </Text>
      </Stack>
      {!canSave && (
        <Note>{t`Nothing can be saved, so a purchase cannot unlock yet. Free some space, then tap Restore.`}</Note>
      )}
      <Benefits wanted={wanted} />
      {!status.isActive && (
        <Text preset="caption" tone="soft" centred>
          {status.isEarlyUser
            ? t(FREE_FOR_EARLY_USERS)
            : `${t(free)} ${t`Opening the app arms your next alarm.`}`}
        </Text>
      )}
    </Scene>
  );
}
