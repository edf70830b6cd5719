import { t } from '@lingui/core/macro';
import { styled } from 'styled-components/native';

import { Stack, Text } from '../../components';
import type { WatchFace } from '../../hooks/useWatch';
import { bands, space } from '../../utils/theme/theme';

const Strap = styled.View`
  width: 104px;
  height: 26px;
  margin: -6px 0;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colours.line};
`;

const Case = styled.View`
  z-index: 1;
  width: 184px;
  min-height: 208px;
  justify-content: center;
  gap: ${space.xs}px;
  padding: 12px;
  border-radius: 48px;
  border: 5px solid ${({ theme }) => theme.colours.soft};
  background-color: ${bands.night.skyTop};
`;

export function WatchDrawing({ face: { kind, day, headline, name } }: { face: WatchFace }) {
  const words = [day, headline, name].filter(Boolean).join(', ');
  return (
    <Stack
      $centred
      accessible
      role="img"
      aria-label={t`The watch shows: ${words}`}
      style={{ gap: 0 }}
      testID="watch-face"
    >
      <Strap />
      <Case>
        {day && (
          <Text preset="caption" tone="soft" centred>
            {day}
          </Text>
        )}
        <Text
          preset={kind === 'alarm' ? 'title' : 'strong'}
          tone={kind === 'confirm' ? 'answer' : 'text'}
          centred
        >
          {headline}
        </Text>
        {name && (
          <Text preset="label" centred>
            {name}
          </Text>
        )}
      </Case>
      <Strap />
    </Stack>
  );
}
