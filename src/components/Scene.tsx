import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { space } from '../utils/theme/theme';
import { column, Fill, Stack } from './layout';
import { Sky } from './Sky';
import { Stars } from './Stars';
import { type House, Village } from './Village';

const Ground = styled.View<{ $inset: number }>`
  padding: ${space.s}px 0 ${({ $inset }) => $inset + space.m}px;
  background-color: ${({ theme }) => theme.colours.ground};
`;

const Backdrop = styled(Fill)`
  background-color: ${({ theme }) => theme.colours.skyTop};
`;

const Air = styled.View`
  flex-grow: 0.45;
  min-height: ${space.s}px;
`;

const TWO_LIT_HOUSES: House[] = [
  { colour: 'amber', lit: true },
  { colour: 'sky', lit: true },
];

interface Props {
  top?: ReactNode;
  children: ReactNode;
  houses?: House[];
  actions: ReactNode;
  /** Keeps the actions on screen however large the text is. Otherwise they scroll with the rest. */
  pinned?: boolean;
}

/** The layout of Home and its kin: words in the sky, houses on the horizon, actions on the ground. */
export function Scene({ top, children, houses = TWO_LIT_HOUSES, actions, pinned = false }: Props) {
  const insets = useSafeAreaInsets();
  const ground = (
    <Ground $inset={insets.bottom}>
      <Stack $gap="s" style={column}>
        {actions}
      </Stack>
    </Ground>
  );
  return (
    <Backdrop style={{ paddingTop: insets.top }}>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View style={{ flexGrow: 1 }}>
          <Sky />
          <View style={column}>{top}</View>
          <Air>
            <Stars count={8} clearance={space.m} />
          </Air>
          <Stack style={column}>{children}</Stack>
          <Village houses={houses} />
        </View>
        {!pinned && ground}
      </ScrollView>
      {pinned && ground}
    </Backdrop>
  );
}
