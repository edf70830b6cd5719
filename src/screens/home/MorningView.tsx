import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ErrorText, Scene } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { Cautions } from './Cautions';
import { HomeMenu } from './HomeMenu';
import { Houses } from './Houses';
import { MorningActions } from './MorningActions';
import { MorningSummary } from './MorningSummary';
import { NotArmedBanner } from './NotArmedBanner';
import { OtherAnswers } from './OtherAnswers';
import { PreviewCaption } from './PreviewCaption';
import { QuickChanges } from './QuickChanges';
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
const STRIP = <WeekStrip />;

/** Home's layout. Each part reads what it shows, so another place or time does not draw all this again. */
export function MorningView({ date, kind, status }: Pick<HomeMorning, 'date' | 'kind' | 'status'>) {
  const cannotArm = useSnapshot(
    ({ permission, alarmError }) => permission !== 'granted' || alarmError !== null,
  );
  const { submit, errors, clearErrors } = useSubmit();
  const refusal = errors.form ?? errors.time;
  // A refusal is about the morning as it was, so it goes with any change.
  const underRefusal = useSnapshot(({ morning }) => (refusal ? morning : null));
  const [refused, setRefused] = useState(underRefusal);
  if (refused !== underRefusal) {
    setRefused(underRefusal);
    if (refused && underRefusal) clearErrors();
  }

  const notArmed = status === 'notArmed';
  const Buttons = status === 'needsAnswer' ? OtherAnswers : MorningActions;
  const buttonsFirst = useWindowDimensions().height < ROOM_FOR_ALL;
  return (
    <Scene
      top={CAPTION}
      village={<Houses date={date} submit={submit} />}
      actions={
        <>
          {!buttonsFirst && STRIP}
          <ErrorText message={refusal} />
          {UP_EARLY}
          <QuickChanges date={date} submit={submit} />
          <Buttons key={date} date={date} submit={submit} />
          {buttonsFirst && STRIP}
        </>
      }
      pinned={MENU}
    >
      <MorningSummary />
      {kind === 'ask' && <UnansweredLine date={date} />}
      {(notArmed || (cannotArm && status !== 'armed')) && (
        <NotArmedBanner titleTestID={notArmed ? 'home-status' : undefined} />
      )}
      {CAUTIONS}
    </Scene>
  );
}
