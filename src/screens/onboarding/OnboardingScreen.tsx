import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Dot, ErrorText, FadeIn, Intro, Note, Row, Scene } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';
import type { Offer } from '../../hooks/useBackupRestore';
import { useSubmit } from '../../hooks/useSubmit';
import { RestoreButton } from '../backup/RestoreButton';
import { Restored } from '../backup/Restored';
import { RestorePage } from '../backup/RestorePage';
import { SleepingAppsNote } from '../help/SleepingAppsNote';
import { NotArmedBanner } from '../home/NotArmedBanner';

const stepWords = () => ({
  idea: {
    title: t`One alarm, wherever you wake up`,
    text: t`Tell it your homes and how they take turns. It works out where tomorrow starts and sets the one right alarm.`,
    button: t`Continue`,
  },
  alarms: {
    title: t`A real alarm`,
    text: Platform.select({
      web: t`On a phone it sets a system alarm. This preview rings in the browser, while its tab is open.`,
      default: t`It sets a system alarm, which rings in silent mode and with the app closed. That needs your permission.`,
    }),
    button: t`Allow alarms`,
  },
  notifications: {
    title: t`When unsure, it asks`,
    text: t`If tomorrow is unclear or has no alarm, a notification tells you the evening before.`,
    button: t`Allow notifications`,
  },
});
type Step = keyof ReturnType<typeof stepWords>;

export function OnboardingScreen() {
  const { permission, allowAlarms, allowNotifications } = useAlarmAccess();
  const { submit, errors } = useSubmit();
  const [reached, setReached] = useState<Step | 'alarmsAsked'>('idea');
  const [isRestoring, setIsRestoring] = useState(false);
  const [restored, setRestored] = useState<Offer | null>(null);
  // The blocking card lifts by itself once alarms are allowed in the system's settings.
  const blocked = reached === 'alarmsAsked' && permission !== 'granted';
  const step = reached === 'alarmsAsked' ? (blocked ? 'alarms' : 'notifications') : reached;

  const steps = stepWords();

  async function proceed() {
    if (step === 'idea') return setReached('alarms');
    if (blocked) return setReached('notifications');
    if (step === 'alarms') return allowAlarms().then(() => setReached('alarmsAsked'));
    await allowNotifications();
    await submit({ type: 'finishOnboarding' });
  }

  // A backup brings no permissions, so the steps that ask for them still follow.
  function carryOn(offer: Offer) {
    setRestored(offer);
    setIsRestoring(false);
    setReached('alarms');
  }

  if (isRestoring) return <RestorePage onBack={() => setIsRestoring(false)} onRestored={carryOn} />;
  return (
    <Scene
      actions={
        <>
          <ErrorText message={errors.form} />
          <Row aria-hidden style={{ justifyContent: 'center', paddingBottom: 8 }}>
            {Object.keys(steps).map((name) => (
              <Dot
                key={name}
                testID={name === step ? `onboarding-${name}` : undefined}
                $tone={name === step ? 'soft' : 'line'}
                $size={8}
              />
            ))}
          </Row>
          <Button
            key={`${step} ${blocked}`}
            label={blocked ? t`Continue without an alarm` : steps[step].button}
            kind={blocked ? 'plain' : 'filled'}
            onPress={proceed}
            testID="onboarding-continue"
          />
          {step === 'idea' && (
            <RestoreButton kind="plain" onOpenPage={() => setIsRestoring(true)} onRestored={carryOn} />
          )}
        </>
      }
    >
      <FadeIn key={step} rise={8}>
        <Intro title={steps[step].title}>{steps[step].text}</Intro>
      </FadeIn>
      {restored && step === 'alarms' && !blocked && <Restored offer={restored} />}
      {blocked && <NotArmedBanner />}
      {step === 'alarms' && Platform.OS === 'ios' && (
        <Note>{t`Do not hide this app or lock it with Face ID. Your iPhone would silence its alarms without telling you.`}</Note>
      )}
      {step === 'alarms' && <SleepingAppsNote />}
    </Scene>
  );
}
