import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { styled } from 'styled-components/native';

import { CONTEXT_COLOURS, type ContextColour } from '../../utils/planning/types';
import { Icon } from '../layout/Icon';
import { Dot, Row } from '../layout/boxes';
import { Touchable } from '../controls/Touchable';

const NAMES: Record<ContextColour, MessageDescriptor> = {
  amber: msg({ message: 'Amber', context: 'colour' }),
  sky: msg({ message: 'Sky', context: 'colour' }),
  iris: msg({ message: 'Iris', context: 'colour' }),
  teal: msg({ message: 'Teal', context: 'colour' }),
  rose: msg({ message: 'Rose', context: 'colour' }),
  lemon: msg({ message: 'Lemon', context: 'colour' }),
};

const Swatch = styled(Dot)`
  align-self: center;
  align-items: center;
  justify-content: center;
`;

interface Props {
  chosen: ContextColour;
  onChange: (colour: ContextColour) => void;
}

export function ColourPicker({ chosen, onChange }: Props) {
  return (
    <Row role="radiogroup" aria-label={t`Colour`} style={{ gap: 0, justifyContent: 'space-between' }}>
      {CONTEXT_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === chosen}
          aria-label={t(NAMES[colour])}
          onPress={() => onChange(colour)}
        >
          <Swatch $tone={colour} $size={colour === chosen ? 44 : 34}>
            {colour === chosen && <Icon name="tick" tone="onFill" />}
          </Swatch>
        </Touchable>
      ))}
    </Row>
  );
}
