import { useMemo } from 'react';

import { ErrorText, Scene } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { AnswerButtons } from './AnswerButtons';
import { Cautions, PreviewCaption } from './Cautions';
import { HomeMenu } from './HomeMenu';
import { MorningActions } from './MorningActions';
import { MorningSummary } from './MorningSummary';
import { NotArmedBanner } from './NotArmedBanner';

export function MorningView({ morning }: { morning: HomeMorning }) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const cannotArm = useSnapshot(
    ({ permission, alarmError }) => permission !== 'granted' || alarmError !== null,
  );
  const houses = useMemo(
    () => contexts.map(({ id, colour }) => ({ colour, lit: id === morning.contextId })),
    [contexts, morning.contextId],
  );
  const notArmed = morning.status === 'notArmed';
  return (
    <Scene top={<HomeMenu />} houses={houses} actions={<Actions key={morning.date} morning={morning} />}>
      <MorningSummary morning={morning} />
      {(notArmed || (cannotArm && morning.status !== 'armed')) && (
        <NotArmedBanner titleTestID={notArmed ? 'home-status' : undefined} />
      )}
      <Cautions />
    </Scene>
  );
}

function Actions({ morning }: { morning: HomeMorning }) {
  const { submit, errors } = useSubmit();
  const Buttons = morning.status === 'needsAnswer' ? AnswerButtons : MorningActions;
  return (
    <>
      <ErrorText message={errors.form ?? errors.time} />
      <Buttons morning={morning} submit={submit} />
      <PreviewCaption />
    </>
  );
}
