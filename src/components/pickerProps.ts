export interface PickerProps {
  mode: 'time' | 'date';
  /** HH:mm or YYYY-MM-DD, or empty. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  hour12?: boolean;
  invalid?: boolean;
  /** Draws a value that is only inherited more quietly. */
  muted?: boolean;
  testID?: string;
}
