import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Row, Text, Touchable } from '../../components';
import { type Pattern, PATTERNS } from '../../utils/patterns';
import type { Context } from '../../utils/planning/types';
import { radius, space } from '../../utils/theme/theme';

const Card = styled(Touchable)`
  flex-grow: 1;
  flex-basis: 45%;
  gap: ${space.s}px;
  padding: 12px;
  border-radius: ${radius - 4}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

/** The second place's nights are shorter too, so that the picture needs no colour. */
function Fortnight({ sample, contexts }: { sample: string; contexts: Context[] }) {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 16 }}>
      {[...sample.padEnd(14)].map((night, index) => {
        const backgroundColor = colours[contexts['AB'.indexOf(night)]?.colour ?? 'line'];
        return (
          <View
            key={index}
            style={{ flex: 1, height: night === 'A' ? 16 : 10, borderRadius: 3, backgroundColor }}
          />
        );
      })}
    </View>
  );
}

export const PatternCards = ({
  contexts,
  onChoose,
}: {
  contexts: Context[];
  onChoose: (pattern: Pattern) => void;
}) => (
  <Row $wrap style={{ alignItems: 'stretch' }}>
    {PATTERNS.map((pattern) => (
      <Card
        key={pattern.id}
        style={{ minHeight: 84, justifyContent: 'space-between' }}
        onPress={() => onChoose(pattern)}
        testID={`pattern-${pattern.id}`}
      >
        <Text preset="label">{pattern.name()}</Text>
        <Fortnight sample={pattern.sample} contexts={contexts} />
      </Card>
    ))}
  </Row>
);
