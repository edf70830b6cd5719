import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { modulo } from '../../utils/planning/days';
import { Chip } from '../controls/Chip';
import { Fill, Row, Stack } from '../layout/boxes';
import { TimePicker, type TimePickerProps } from './TimePicker';

const STEP_MINUTES = 15;
const WHEN_EMPTY = 7 * 60;

/** A large time, with a quarter of an hour either way under the thumb. */
export function WakeDial(props: TimePickerProps) {
  const { minutes, onChange } = props;
  const [earlier, later] = [-STEP_MINUTES, STEP_MINUTES].map((step) => (
    <Chip
      key={step}
      label={`${step < 0 ? '−' : '+'}${STEP_MINUTES}`}
      aria-label={
        step < 0
          ? t`${{ minutes: STEP_MINUTES }} minutes earlier`
          : t`${{ minutes: STEP_MINUTES }} minutes later`
      }
      onPress={() => onChange(Number.isNaN(minutes) ? WHEN_EMPTY : modulo(minutes + step, 1440))}
    />
  ));
  // The iPhone's wheel takes the whole width.
  if (Platform.OS === 'ios') {
    return (
      <Stack $gap="xs">
        <TimePicker large {...props} />
        <Row style={{ justifyContent: 'center' }}>{[earlier, later]}</Row>
      </Stack>
    );
  }
  return (
    <Row $gap="xs">
      {earlier}
      <Fill>
        <TimePicker large {...props} />
      </Fill>
      {later}
    </Row>
  );
}
