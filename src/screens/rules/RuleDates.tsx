import { Field, Picker, WeekdayPicker } from '../../components';
import { weekdayName, weekdayOfDate } from '../../utils/planning/days';
import type { Rule } from '../../utils/planning/types';
import type { FieldErrors } from '../../utils/planning/validation';

interface Props {
  rule: Rule;
  errors: FieldErrors;
  onChange: (fields: Partial<Rule>, ...mended: string[]) => void;
}

/** The fields that say which mornings a rule covers. */
export function RuleDates({ rule, errors, onChange }: Props) {
  const dateField = (
    field: 'anchorDate' | 'startDate' | 'endDate',
    testID: string,
    label: string,
    hint?: string,
  ) => (
    <Field key={field} label={label} hint={hint} error={errors[field]}>
      <Picker
        mode="date"
        label={label}
        value={rule[field] ?? ''}
        invalid={Boolean(errors[field])}
        onChange={(date) => onChange({ [field]: date || null }, 'endDate')}
        testID={testID}
      />
    </Field>
  );
  const weekdaysField = (label: string, hint?: string) => (
    <Field label={label} hint={hint} error={errors.weekdays}>
      <WeekdayPicker chosen={rule.weekdays ?? []} onChange={(weekdays) => onChange({ weekdays })} />
    </Field>
  );

  if (rule.type === 'weekdays') return weekdaysField('Mornings');
  if (rule.type === 'dateRange') {
    return [
      dateField('startDate', 'rule-start', 'First morning'),
      dateField('endDate', 'rule-end', 'Last morning'),
    ];
  }
  const turningDay = rule.anchorDate
    ? `every ${weekdayName(weekdayOfDate(rule.anchorDate))}`
    : 'on its weekday';
  return (
    <>
      {dateField('anchorDate', 'rule-anchor', 'First morning of week 1', `The weeks turn ${turningDay}.`)}
      {weekdaysField('Only on some mornings', 'Leave them all off for the whole week.')}
    </>
  );
}
