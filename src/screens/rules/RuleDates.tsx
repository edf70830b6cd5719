import { t } from '@lingui/core/macro';

import { Chip, Chips, DateField, Field, Fill, Row } from '../../components';
import { useFirstMorning } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { isRealDate } from '../../utils/planning/days';
import type { FieldsProps } from './editorDraft';

export function StartAndEnd({ draft, errors, change, required }: FieldsProps & { required?: boolean }) {
  const field = (name: 'startDate' | 'endDate', label: string, testID: string) => (
    <Fill style={{ flexBasis: required ? 150 : 220 }}>
      <DateField
        label={label}
        date={draft[name]}
        error={errors[name]}
        optional={!required}
        onChange={(date) => change({ [name]: date }, 'endDate', 'start')}
        testID={testID}
      />
    </Fill>
  );
  return (
    <Row $wrap style={{ alignItems: 'flex-start' }}>
      {field('startDate', required ? t`First morning` : t`From (optional)`, 'rule-start')}
      {field('endDate', required ? t`Last morning` : t`Until (optional)`, 'rule-end')}
    </Row>
  );
}

const thenWords = (date: string) => t`Then, on ${date}`;

export function Anchor({ draft, errors, change, label }: FieldsProps & { label: string }) {
  const first = useFirstMorning();
  const { anchorDate, startDate, startsNow } = draft;
  const startsThen = startDate === anchorDate;
  const isAhead = anchorDate && isRealDate(anchorDate) && anchorDate > first;
  return (
    <>
      <DateField
        label={label}
        date={anchorDate}
        error={errors.anchorDate}
        onChange={(date) =>
          change({ anchorDate: date, startsNow: false, ...(startsThen && { startDate: null }) }, 'start')
        }
        testID="rule-anchor"
      />
      {isAhead && (!startDate || startsThen) && (
        <Field label={t`When does the rule start?`} error={errors.start}>
          <Chips label={t`When does the rule start?`}>
            <Chip
              label={thenWords(shortDate(anchorDate))}
              selected={startsThen}
              onPress={() => change({ startDate: anchorDate, startsNow: false }, 'start')}
              testID="rule-starts-then"
            />
            <Chip
              label={t`Now`}
              selected={Boolean(startsNow)}
              onPress={() => change({ startDate: null, startsNow: true }, 'start')}
              testID="rule-starts-now"
            />
          </Chips>
        </Field>
      )}
    </>
  );
}
