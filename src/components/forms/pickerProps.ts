export interface PickerProps {
  mode: 'time' | 'date';
  /** HH:mm or YYYY-MM-DD, or empty. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  hour12?: boolean;
  invalid?: boolean;
  /** Draws a time as the centrepiece of its screen. */
  large?: boolean;
  testID?: string;
}
