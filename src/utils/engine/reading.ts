import type { AlarmErrorCode, AlarmState, JournalEntry } from '../../../plugins/system-alarm/contract';
import type { Device } from './ports';

/** What the phone says at one moment. */
export interface Reading extends AlarmState {
  /** Empty unless asked for. */
  journal: JournalEntry[];
  /** Why the alarm module did not answer. The alarm is then unknown, and never shown as armed. */
  error: AlarmErrorCode | null;
  hour12: boolean;
  instantOf(date: string, minutes: number): number;
}

export const errorCode = (error: unknown): AlarmErrorCode =>
  (error as { code?: AlarmErrorCode } | null)?.code ?? 'ERR_ALARM_REFUSED';

export async function readPhone({ alarm, clock }: Device, { withJournal = false } = {}): Promise<Reading> {
  let answer: AlarmState & Pick<Reading, 'journal' | 'error'>;
  try {
    // In this order, a morning that the state no longer holds has its ending in the journal.
    answer = { ...(await alarm.state()), journal: withJournal ? await alarm.readJournal() : [], error: null };
  } catch (error) {
    answer = { now: clock.now(), alarm: null, hindrances: [], journal: [], error: errorCode(error) };
  }
  return {
    ...answer,
    hour12: clock.hour12(),
    instantOf: (date, minutes) => clock.instantOf(date, minutes, answer.now),
  };
}

export const isSounding = ({ alarm }: Pick<Reading, 'alarm'>, date: string) =>
  alarm?.date === date && alarm.status !== 'armed';
