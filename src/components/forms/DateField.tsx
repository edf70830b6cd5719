import { nightAndMorning } from '../../utils/format/dates';
import { isRealDate } from '../../utils/planning/days';
import { Text } from '../layout/Text';
import { Field } from './Form';
import { Picker } from './Picker';

interface Props {
  label: string;
  date: string | null | undefined;
  onChange: (date: string | null) => void;
  error?: string;
  testID: string;
}

/** A morning's date. People count nights, so it names the night before too. */
export function DateField({ label, date, onChange, error, testID }: Props) {
  return (
    <Field label={label} error={error}>
      <Picker
        mode="date"
        label={label}
        value={date ?? ''}
        invalid={Boolean(error)}
        onChange={(picked) => onChange(picked || null)}
        testID={testID}
      />
      {date && isRealDate(date) ? (
        <Text preset="caption" tone="soft">
          {nightAndMorning(date)}
        </Text>
      ) : null}
    </Field>
  );
}
