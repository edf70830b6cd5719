import { useTheme } from 'styled-components/native';

import { target, typePresets } from '../utils/theme/theme';
import { FIELD_RADIUS } from './Input';
import type { PickerProps } from './pickerProps';

/** The browser's own time or date field. */
export function Picker({ mode, value, onChange, label, invalid, muted, testID }: PickerProps) {
  const { colours } = useTheme();
  return (
    <input
      type={mode}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: target.least,
        padding: '0 8px 0 12px',
        border: `1.5px solid ${invalid ? colours.failed : colours.line}`,
        borderRadius: FIELD_RADIUS,
        background: colours.card,
        color: muted ? colours.soft : colours.text,
        colorScheme: 'dark',
        font: `${typePresets.body.size}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
      }}
    />
  );
}
