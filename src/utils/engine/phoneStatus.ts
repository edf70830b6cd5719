import {
  type AlarmErrorCode,
  type AlarmState,
  instantOf,
  type JournalEntry,
  type LocalTime,
  localTime,
  type MorningId,
} from '../../../plugins/system-alarm';
import { type Language, speak } from '../language/languages';
import type { EngineDevice } from './ports';

/** What the phone says at one moment. */
export interface PhoneStatus extends AlarmState {
  /** Empty unless asked for. */
  journal: JournalEntry[];
  /** Why the alarm module did not answer. The alarm is then unknown, and never shown as armed. */
  error: AlarmErrorCode | null;
  hour12: boolean;
  language: Language;
  instantOf(date: string, minutes: number): number;
  localTimeAt(epochMs: number): LocalTime;
}

export const errorCode = (error: unknown): AlarmErrorCode =>
  (error as { code?: AlarmErrorCode } | null)?.code ?? 'ERR_ALARM_REFUSED';

export async function readPhone(
  { alarm, clock, languageTags }: EngineDevice,
  { withJournal = false } = {},
): Promise<PhoneStatus> {
  let answer: AlarmState & Pick<PhoneStatus, 'journal' | 'error'>;
  try {
    // In this order, a morning that the state no longer holds has its ending in the journal.
    answer = { ...(await alarm.state()), journal: withJournal ? await alarm.readJournal() : [], error: null };
  } catch (error) {
    const nothing = { alarm: null, hindrances: [], list: null, finished: [], missed: null, testRing: null };
    answer = { ...nothing, journal: [], now: clock.now(), error: errorCode(error) };
  }
  const offsetAt = clock.offsetsAround(answer.now);
  return {
    ...answer,
    hour12: clock.hour12(),
    // Android can change it while the app runs.
    language: speak(languageTags()),
    instantOf: (date, minutes) => instantOf(date, minutes, offsetAt),
    localTimeAt: (now) => localTime({ now, zone: answer.now.zone, offsetAt }),
  };
}

export const isSameMorning = (a: MorningId | null | undefined, b: MorningId) =>
  a?.date === b.date && a.turn === b.turn;

export const isSounding = ({ alarm }: PhoneStatus, morning: MorningId) =>
  isSameMorning(alarm, morning) && alarm?.status !== 'armed';

/** It rang or ended with "I'm up", so it never rings again. */
export const hasRungOrEndedEarly = ({ finished }: PhoneStatus, morning: MorningId) =>
  finished.some((each) => isSameMorning(each, morning) && each.how !== 'skipped');

export const comesTwice = ({ finished }: PhoneStatus, morning: MorningId) =>
  finished.some((each) => isSameMorning(each, morning) && each.comesAgain);
