import { t } from '@lingui/core/macro';

import { nightAndMorning } from '../../utils/format/dates';
import { isRealDate } from '../../utils/planning/days';
import { IconButton } from '../controls/Button';
import { Fill, Row } from '../layout/boxes';
import { Text } from '../layout/Text';
import { Field } from './Form';
import { Picker } from './Picker';

interface Props {
  label: string;
  date: string | null | undefined;
  onChange: (date: string | null) => void;
  error?: string;
  /** Gives it a button that empties it, since the phones' own pickers have none. */
  optional?: boolean;
  testID: string;
}

/** A morning's date. People count nights, so it names the night before too. */
export function DateField({ label, date, onChange, error, optional, testID }: Props) {
  return (
    <Field label={label} error={error}>
      <Row $gap="xs">
        <Fill>
          <Picker
            mode="date"
            label={label}
            value={date ?? ''}
            invalid={Boolean(error)}
            onChange={(picked) => onChange(picked || null)}
            testID={testID}
          />
        </Fill>
        {optional && date ? (
          <IconButton
            icon="close"
            label={t({ message: `Clear: ${label}`, comment: 'Empties the field with this label' })}
            onPress={() => onChange(null)}
            testID={`${testID}-clear`}
          />
        ) : null}
      </Row>
      {date && isRealDate(date) ? (
        <Text preset="caption" tone="soft">
          {nightAndMorning(date)}
        </Text>
      ) : null}
    </Field>
  );
}
