import type { RuleMark } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';

/** What the schedule gives each of its sections. */
export interface Listing {
  rules: Rule[];
  /** The morning that Home shows. */
  from: string;
  markOf: (id: string) => RuleMark | null | undefined;
}
