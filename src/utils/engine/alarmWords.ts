import type { AlarmWords } from '../../../plugins/system-alarm';

/** What the alarm module's notifications say. It goes with each list, and the module fills in the blanks. */
export const ALARM_WORDS: Required<AlarmWords> = {
  questionTomorrow: 'Tomorrow needs your answer',
  questionThisMorning: 'This morning needs your answer',
  ringsUnanswered: 'Where do you wake up? If you do not answer, it rings at {time}.',
  silentUnanswered: 'Where do you wake up? No alarm is set until you answer.',
  answerButton: '{place} · {time}',
  noAlarmAnswerButton: '{place} · no alarm',

  notArmedTomorrow: 'Tomorrow is not armed',
  notArmedThisMorning: 'This morning is not armed',
  notArmed: 'Open Wake Time Planner to arm it.',
  wrongRepeat: 'The weekly {time} alarm will ring. Open the app to put it right.',
  lastEvening: 'No more of these follow until you open the app.',
  armButton: 'Arm',

  refusedTitle: 'Nothing was changed',
  refusedAsOver: 'That morning is over.',
  refusedAsAnswered: 'That morning no longer needs an answer.',
  refusedAsPassed: '{time} has already passed.',
  refusedAsUnknown: 'Open the app to answer.',

  ringTitle: 'Alarm',
  ringBody: '{time} · {place}',
  missedTitle: 'Missed alarm',
  missedBody: '{time} · {place} did not wake you.',
  failedTitle: 'Alarm not armed',
  failedBody: '{time} · {place} could not be set. Open the app to put it right.',
  snoozeRefusedTitle: 'Could not snooze',
  snoozeRefusedBody: 'The phone refused the snooze, so the alarm goes on ringing.',

  clockChangedTitle: 'The phone’s clock has changed',
  clockChangedBody: 'If you change it again, open Wake Time Planner afterwards so that your alarm follows.',
  checkAlarmTitle: 'Check tomorrow’s alarm',
  checkAlarmBody:
    'It was set while the phone’s clock may have been wrong. Open Wake Time Planner to check it.',
};
