import { useState } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { Interrupted, Sky } from '../components';
import { useKeepFresh } from '../hooks/useKeepFresh';
import { useIsRinging } from '../hooks/useRing';
import { useSkyTheme } from '../hooks/useSkyTheme';
import { useAppState, useFailure } from '../hooks/useSnapshot';
import { FailureView } from './home/FailureView';
import { Navigator } from './Navigator';
import { OnboardingScreen } from './OnboardingScreen';

function Content() {
  const failure = useFailure();
  const onboardingDone = useAppState(({ snapshot }) => snapshot?.settings.onboardingDone);
  const [isNewUser, setIsNewUser] = useState(false);
  if (onboardingDone === false && !isNewUser) setIsNewUser(true);

  if (onboardingDone) return <Navigator startAtContexts={isNewUser} />;
  if (failure) return <FailureView failure={failure} />;
  // Loading is sky only, never a remembered Armed.
  return onboardingDone === false ? <OnboardingScreen /> : <Sky />;
}

export function Root() {
  useKeepFresh();
  return (
    <ThemeProvider theme={useSkyTheme()}>
      <StatusBar barStyle="light-content" />
      <Interrupted value={useIsRinging()}>
        <Content />
      </Interrupted>
    </ThemeProvider>
  );
}
