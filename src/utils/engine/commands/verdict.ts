import type { FieldErrors } from '../../planning/types';
import { hasErrors } from '../../planning/validation';
import type { Write } from '../catchUp';

/** A command's reasons for refusal, or the write that carries it out. */
export type Verdict = { errors: FieldErrors } | { write: Write };

export const unless = (errors: FieldErrors, write: Write): Verdict =>
  hasErrors(errors) ? { errors } : { write };
