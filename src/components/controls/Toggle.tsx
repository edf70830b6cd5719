import { styled } from 'styled-components/native';

import { Dot } from '../layout/boxes';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';

const Track = styled.View<{ $on: boolean }>`
  width: 48px;
  padding: 3px;
  border-radius: 99px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $on }) => ($on ? theme.colours.soft : theme.colours.line)};
`;

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

interface Props {
  label: string;
  /** For a switch whose meaning the row around it already shows. */
  hideLabel?: boolean;
  on: boolean;
  onChange: (on: boolean) => void;
  testID?: string;
}

/** A switch whose whole row is the target. The platforms' own are under 48 points tall. */
export function Toggle({ label, hideLabel, on, onChange, testID }: Props) {
  return (
    <Line role="switch" aria-label={label} aria-checked={on} onPress={() => onChange(!on)} testID={testID}>
      {!hideLabel && (
        <Text preset="strong" style={{ flexGrow: 1 }}>
          {label}
        </Text>
      )}
      <Track $on={on}>
        <Dot $tone={on ? 'onFill' : 'soft'} $size={22} />
      </Track>
    </Line>
  );
}
