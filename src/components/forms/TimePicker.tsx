import { formatTime } from '../../utils/planning/time';
import { Picker } from './Picker';
import type { PickerProps } from './pickerProps';

export interface TimePickerProps extends Omit<PickerProps, 'mode' | 'value' | 'onChange'> {
  /** Minutes after midnight. NaN while the field is empty or half typed. */
  minutes: number;
  onChange: (minutes: number) => void;
}

function minutesOf(text: string): number {
  const [hours = NaN, minutes = NaN] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

export function TimePicker({ minutes, onChange, ...rest }: TimePickerProps) {
  const value = Number.isNaN(minutes) ? '' : formatTime(minutes);
  return <Picker mode="time" value={value} onChange={(text) => onChange(minutesOf(text))} {...rest} />;
}
