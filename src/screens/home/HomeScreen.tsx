import { useNavigationState } from '@react-navigation/native';

import { Button, Intro, Scene } from '../../components';
import { useRing } from '../../hooks/useRing';
import { useFailure, useSnapshot } from '../../hooks/useSnapshot';

import type { ScreenProps } from '../routes';
import { FailureView } from './FailureView';
import { HomeMenu } from './HomeMenu';
import { MorningView } from './MorningView';
import { NotArmedBanner } from './NotArmedBanner';
import { RingView } from './RingView';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const failure = useFailure();
  const ring = useRing();
  const morning = useSnapshot((snapshot) => snapshot.morning);
  const permission = useSnapshot((snapshot) => snapshot.permission);
  const ringIsShownAbove = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Ring'));

  if (ringIsShownAbove) return null;
  if (failure) return <FailureView failure={failure} />;
  if (ring) return <RingView ring={ring} menu={<HomeMenu />} />;
  if (morning) return <MorningView morning={morning} />;
  return (
    <Scene
      top={<HomeMenu settingsOnly />}
      actions={
        <Button
          label="Set up your places"
          onPress={() => navigation.navigate('Contexts')}
          testID="home-setup"
        />
      }
    >
      <Intro title="Where do you wake up?">
        Add the two or three places where you sleep, each with its own wake time.
      </Intro>
      {permission !== 'granted' && <NotArmedBanner titleTestID="home-status" />}
    </Scene>
  );
}
