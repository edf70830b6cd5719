import { useTheme } from 'styled-components/native';

import { target, typePresets } from '../../utils/theme/theme';
import { FIELD_RADIUS } from './Input';
import { type PickerProps } from './pickerProps';

/** The browser's own time or date field. */
export function Picker({ mode, value, onChange, label, invalid, large, testID }: PickerProps) {
  const { colours } = useTheme();
  const size = large ? `min(${typePresets.dial.size}px, 14vw)` : `${typePresets.body.size}px`;
  return (
    <input
      type={mode}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      className={large ? 'large-time' : undefined}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: target.least,
        padding: '0 8px 0 12px',
        minWidth: 0,
        borderWidth: 1.5,
        borderStyle: 'solid',
        borderColor: invalid ? colours.failed : colours.line,
        borderRadius: FIELD_RADIUS,
        background: colours.card,
        color: colours.text,
        colorScheme: 'dark',
        font: `${size} -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        ...(large && {
          height: 88,
          padding: 0,
          textAlign: 'center',
          background: 'none',
          borderColor: invalid ? colours.failed : 'transparent',
        }),
      }}
    />
  );
}
