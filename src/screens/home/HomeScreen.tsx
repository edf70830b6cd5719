import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button, Intro, Scene } from '../../components';
import { useHasRing, useIsRinging } from '../../hooks/useRing';
import { useFailure, useSnapshot } from '../../hooks/useSnapshot';
import { FailureView } from '../failure/FailureView';
import { useRingCover } from '../ring/RingLayer';
import { RingView } from '../ring/RingView';
import type { ScreenProps } from '../routes';
import { HomeMenu } from './HomeMenu';
import { MorningView } from './MorningView';
import { NotArmedBanner } from './NotArmedBanner';

/** Home shows a snooze itself, with the menu. */
function HomeRing() {
  const { lift } = useRingCover();
  const [isOnTop, isRinging] = [useIsFocused(), useIsRinging()];
  useEffect(() => void (isOnTop && !isRinging && lift()), [isOnTop, isRinging, lift]);
  return <RingView menu={<HomeMenu />} />;
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const failure = useFailure();
  const hasRing = useHasRing();
  const morning = useSnapshot(
    ({ morning: open }) => open && { date: open.date, kind: open.kind, status: open.status },
  );
  const permission = useSnapshot((snapshot) => snapshot.permission);
  if (failure) return <FailureView problem={failure.problem} />;
  if (hasRing) return <HomeRing />;
  if (morning) return <MorningView {...morning} />;
  return (
    <Scene
      pinned={<HomeMenu settingsOnly />}
      actions={
        <Button
          label={t`Set up your places`}
          onPress={() => navigation.navigate('Contexts')}
          testID="home-setup"
        />
      }
    >
      <Intro
        title={t`Where do you wake up?`}
      >{t`Add the two or three places where you sleep, each with its own wake time.`}</Intro>
      {permission !== 'granted' && <NotArmedBanner titleTestID="home-status" />}
    </Scene>
  );
}
