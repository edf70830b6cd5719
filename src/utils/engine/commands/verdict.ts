import { type Faults, hasFaults } from '../../planning/faults';
import type { Write } from '../takeInJournal';

export interface Accepted {
  write: Write;
  /**
   * Absent for the user's own edit. After an `automatic` write, such as a sync, a near alarm is protected from
   * what the calendars now say. A `calendarEdit` is a sync or a link that the user asked for, and ends that.
   */
  cause?: 'automatic' | 'calendarEdit';
}

/** A command's reasons for refusal, or the write that carries it out. */
export type Verdict = { errors: Faults } | Accepted;

export const unless = (errors: Faults, write: Write): Verdict => (hasFaults(errors) ? { errors } : { write });
