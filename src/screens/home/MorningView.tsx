import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ErrorText, Scene } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { AnswerButtons } from './AnswerButtons';
import { Cautions } from './Cautions';
import { HomeMenu } from './HomeMenu';
import { Houses } from './Houses';
import { MorningActions } from './MorningActions';
import { MorningSummary } from './MorningSummary';
import { NotArmedBanner } from './NotArmedBanner';
import { PreviewCaption } from './PreviewCaption';
import { UnansweredLine } from './UnansweredLine';
import { UpEarlyButtons } from './UpEarlyButtons';
import { WeekStrip } from './WeekStrip';

/** On a shorter screen Home scrolls, and the buttons must not be what is out of view. */
const ROOM_FOR_ALL = 700;

// The same elements each time, so that a change of the morning does not draw them again.
const MENU = <HomeMenu />;
const CAPTION = <PreviewCaption />;
const CAUTIONS = <Cautions />;
const UP_EARLY = <UpEarlyButtons />;
// With a key it is moved, not made anew, when an answer puts it above the buttons.
const STRIP = <WeekStrip key="strip" />;

export function MorningView({ morning }: { morning: HomeMorning }) {
  const cannotArm = useSnapshot(
    ({ permission, alarmError }) => permission !== 'granted' || alarmError !== null,
  );
  const { submit, errors, clearErrors } = useSubmit();
  // A refusal is about the morning as it was, so it goes with any change.
  const [shown, setShown] = useState(morning);
  if (shown !== morning) {
    setShown(morning);
    clearErrors();
  }

  const notArmed = morning.status === 'notArmed';
  const Buttons = morning.status === 'needsAnswer' ? AnswerButtons : MorningActions;
  const buttonsFirst = useWindowDimensions().height < ROOM_FOR_ALL || morning.status === 'needsAnswer';
  return (
    <Scene
      top={CAPTION}
      village={<Houses date={morning.date} submit={submit} />}
      actions={
        <>
          {!buttonsFirst && STRIP}
          <ErrorText message={errors.form ?? errors.time} />
          {UP_EARLY}
          <Buttons key={morning.date} date={morning.date} submit={submit} />
          {buttonsFirst && STRIP}
        </>
      }
      pinned={MENU}
    >
      <MorningSummary morning={morning} />
      {morning.kind === 'ask' && <UnansweredLine date={morning.date} />}
      {(notArmed || (cannotArm && morning.status !== 'armed')) && (
        <NotArmedBanner titleTestID={notArmed ? 'home-status' : undefined} />
      )}
      {CAUTIONS}
    </Scene>
  );
}
