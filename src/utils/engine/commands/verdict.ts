import type { FieldErrors } from '../../planning/types';
import { hasErrors } from '../../planning/validation';
import type { Write } from '../catchUp';

export interface Change {
  write: Write;
  /**
   * What becomes of an alarm that the calendars would move. A change that nobody asked for spares one
   * that is `near`, or the `armed` one however far off. After `none`, alarms spared before follow too.
   */
  spares?: 'near' | 'armed' | 'none';
}

/** A command's reasons for refusal, or the change that carries it out. */
export type Verdict = { errors: FieldErrors } | Change;

export const unless = (errors: FieldErrors, write: Write): Verdict =>
  hasErrors(errors) ? { errors } : { write };
