import { ErrorText, Scene } from '../../components';
import { useHouses } from '../../hooks/useHouses';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { AnswerButtons } from './AnswerButtons';
import { Cautions } from './Cautions';
import { HomeMenu } from './HomeMenu';
import { MorningActions } from './MorningActions';
import { MorningSummary } from './MorningSummary';
import { NotArmedBanner } from './NotArmedBanner';
import { PreviewCaption } from './PreviewCaption';

export function MorningView({ morning }: { morning: HomeMorning }) {
  const cannotArm = useSnapshot(
    ({ permission, alarmError }) => permission !== 'granted' || alarmError !== null,
  );
  const houses = useHouses();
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
