import { type Faults, hasFaults } from '../../planning/faults';
import type { Write } from '../catchUp';

export interface Change {
  write: Write;
  /**
   * What becomes of an alarm that the calendars would move. A change that nobody asked for spares one
   * that is `near`. After `none`, alarms spared before follow too.
   */
  spares?: 'near' | 'none';
}

/** A command's reasons for refusal, or the change that carries it out. */
export type Verdict = { errors: Faults } | Change;

export const unless = (errors: Faults, write: Write): Verdict => (hasFaults(errors) ? { errors } : { write });
