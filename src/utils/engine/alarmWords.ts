import { t } from '@lingui/core/macro';

import type { AlarmWords } from '../../../plugins/system-alarm';

// The module fills these in, so each language gets them back as they are.
const [time, place] = ['{time}', '{place}'];

/** What the alarm module's notifications say. It goes with each list. */
export const alarmWords = (): Required<AlarmWords> => ({
  questionTomorrow: t`Tomorrow needs your answer`,
  questionThisMorning: t`This morning needs your answer`,
  ringsUnanswered: t`Where do you wake up? If you do not answer, it rings at ${time}.`,
  silentUnanswered: t`Where do you wake up? No alarm is set until you answer.`,
  answerButton: `${place} · ${time}`,
  noAlarmAnswerButton: t`${place} · no alarm`,

  notArmedTomorrow: t`Tomorrow is not armed`,
  notArmedThisMorning: t`This morning is not armed`,
  notArmed: t`Open Wake Time Planner to arm it.`,
  wrongRepeat: t`The weekly ${time} alarm will ring. Open the app to put it right.`,
  lastEvening: t`No more of these follow until you open the app.`,
  armButton: t({ message: 'Arm', comment: 'A button on a notification: set the alarm' }),

  refusedTitle: t`Nothing was changed`,
  refusedAsOver: t`That morning is over.`,
  refusedAsAnswered: t`That morning no longer needs an answer.`,
  refusedAsPassed: t`${time} has already passed.`,
  refusedAsUnknown: t`Open the app to answer.`,

  ringTitle: t`Alarm`,
  ringBody: `${time} · ${place}`,
  missedTitle: t`Missed alarm`,
  missedBody: t`${time} · ${place} did not wake you.`,
  failedTitle: t`Alarm not armed`,
  failedBody: t`${time} · ${place} could not be set. Open the app to put it right.`,
  snoozeRefusedTitle: t`Could not snooze`,
  snoozeRefusedBody: t`The phone refused the snooze, so the alarm goes on ringing.`,

  clockChangedTitle: t`The phone’s clock has changed`,
  clockChangedBody: t`If you change it again, open Wake Time Planner afterwards so that your alarm follows.`,
  checkAlarmTitle: t`Check tomorrow’s alarm`,
  checkAlarmBody: t`It was set while the phone’s clock may have been wrong. Open Wake Time Planner to check it.`,
});
