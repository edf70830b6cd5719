import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import type { ContextColour } from '../../utils/planning/types';
import { space, type Tone } from '../../utils/theme/theme';
import { Dot, Row } from '../layout/boxes';
import { Text } from '../layout/Text';
import { Touchable, type TouchableProps } from './Touchable';

const Frame = styled(Touchable)<{ $border: Tone; $fill: Tone }>`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: ${space.xs}px 12px;
  border-radius: 16px;
  border-width: 1.5px;
  border-color: ${({ theme, $border }) => theme.colours[$border]};
  background-color: ${({ theme, $fill }) => theme.colours[$fill]};
`;

interface Props extends TouchableProps {
  label: string;
  colour?: ContextColour;
  /** Makes it a radio button, unless it is given another role. */
  selected?: boolean;
}

/** A short option. The chosen one is filled, so that it does not differ by colour alone. */
export function Chip({ label, colour, selected, ...rest }: Props) {
  const tone = colour ?? 'soft';
  const radio = selected === undefined ? {} : ({ role: 'radio', 'aria-checked': selected } as const);
  return (
    <Frame $border={selected ? tone : 'line'} $fill={selected ? tone : 'card'} {...radio} {...rest}>
      {colour && <Dot $tone={selected ? 'onFill' : colour} />}
      <Text preset="label" tone={selected ? 'onFill' : 'text'} centred>
        {label}
      </Text>
    </Frame>
  );
}

interface GroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  centred?: boolean;
  /** For chips that stand in columns. */
  tight?: boolean;
  /** One line that scrolls sideways, where height is scarce. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Chips({ label, role = 'radiogroup', centred, tight, scrolls, children }: GroupProps) {
  const style = {
    rowGap: 6,
    columnGap: tight ? 2 : 6,
    justifyContent: centred ? 'center' : 'flex-start',
  } as const;
  const row = (
    <Row $wrap={!scrolls} role={role} aria-label={label} style={style}>
      {children}
    </Row>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -space.m }}
      contentContainerStyle={{ paddingHorizontal: space.m }}
    >
      {row}
    </ScrollView>
  );
}
