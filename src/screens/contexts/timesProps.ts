import type { FieldErrors } from '../../utils/format/faults';
import type { WeekTimes } from '../../utils/planning/weekTimes';

export interface TimesProps {
  times: WeekTimes;
  errors: FieldErrors;
  hour12: boolean;
  /** Also names the weekdays that were set, whose errors are then cleared. */
  onChange: (times: WeekTimes, weekdays: readonly number[]) => void;
}
