import { t } from '@lingui/core/macro';

import { Note } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';
import { useAnswerRefusal } from '../../hooks/useAnswerRefusal';
import { useSnapshot } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { HOUR } from '../../utils/planning/units';
import { CalendarNotes } from '../calendars/CalendarNotes';
import { NextEarlyEvent } from '../early/EarlyEventCard';
import { hindranceWords } from '../help/whatSilences';
import { SubscriptionLine } from '../subscription/SubscriptionLine';

const MISSED_SHOWN_MS = 12 * HOUR;

/** What would hide or mute the alarm, and an alarm that was missed lately. */
export function Cautions() {
  const { hindrances, openSettings } = useAlarmAccess();
  const missed = useSnapshot(({ missed, now, hour12 }) =>
    missed && Math.abs(now.epochMs - missed.at) < MISSED_SHOWN_MS
      ? t`The ${{ time: formatTime(missed.minutes, hour12) }} alarm on ${{ date: shortDate(missed.date) }} was missed.`
      : null,
  );
  const canSave = useSnapshot((snapshot) => snapshot.canSave);
  const refusal = useAnswerRefusal();
  return (
    <>
      {refusal && (
        <Note
          action={{ label: t`OK`, onPress: refusal.dismiss }}
        >{`${t`Your answer changed nothing.`} ${refusal.reason}`}</Note>
      )}
      {!canSave && (
        <Note>{t`Changes cannot be saved. The phone may be out of space. Your alarms go on as planned.`}</Note>
      )}
      <NextEarlyEvent />
      <SubscriptionLine />
      <CalendarNotes />
      {missed && <Note>{missed}</Note>}
      {hindrances
        .filter((hindrance) => hindrance !== 'soundBlocked')
        .map((hindrance) => (
          <Note key={hindrance} action={{ label: t`Open settings`, onPress: () => openSettings(hindrance) }}>
            {hindranceWords(hindrance)}
          </Note>
        ))}
    </>
  );
}
