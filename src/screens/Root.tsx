import { useState } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { ErrorBoundary, Sky } from '../components';
import { useKeepFresh } from '../hooks/useKeepFresh';
import { useSkyTheme } from '../hooks/useSkyTheme';
import { useAppState, useFailure } from '../hooks/useSnapshot';
import { FailureView } from './failure/FailureView';
import { Navigator } from './Navigator';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { RingLayer } from './ring/RingLayer';

function Content() {
  const failure = useFailure();
  const onboardingDone = useAppState(({ snapshot }) => snapshot?.onboardingDone);
  // A new user who restored a backup has places already.
  const hasPlaces = useAppState(({ snapshot }) => Boolean(snapshot?.morning));
  const [isNewUser, setIsNewUser] = useState(false);
  if (onboardingDone === false && !isNewUser) setIsNewUser(true);

  if (onboardingDone && failure?.problem !== 'deleted')
    return <Navigator startAtContexts={isNewUser && !hasPlaces} />;
  if (failure) return <FailureView problem={failure.problem} />;
  // Loading is sky only, never a remembered Armed.
  return onboardingDone === false ? <OnboardingScreen /> : <Sky />;
}

export function Root() {
  useKeepFresh();
  // Every screen is drawn afresh in a new language.
  const language = useAppState(({ snapshot, failure }) => (failure ?? snapshot)?.language);
  return (
    <ThemeProvider theme={useSkyTheme()}>
      <StatusBar barStyle="light-content" />
      <RingLayer key={language}>
        <ErrorBoundary fallback={(retry) => <FailureView problem="unexpected" onRetry={retry} />}>
          <Content />
        </ErrorBoundary>
      </RingLayer>
    </ThemeProvider>
  );
}
