import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { space } from '../../utils/theme/theme';
import { column, Fill, Stack } from '../layout/boxes';
import { Firmament } from './Firmament';
import { Sky } from './Sky';
import { Stars } from './Stars';
import { Village } from './Village';

const Ground = memo(function Ground({ isLast, children }: { isLast: boolean; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = useTheme().colours.ground;
  return (
    <View
      style={{ backgroundColor, paddingTop: space.s, paddingBottom: isLast ? Math.max(bottom, space.m) : 0 }}
    >
      <Stack $gap="s" style={column}>
        {children}
      </Stack>
    </View>
  );
});

const Backdrop = styled(Fill)`
  background-color: ${({ theme }) => theme.colours.skyTop};
`;

const Air = styled.View`
  flex-grow: 0.6;
  min-height: ${space.m}px;
`;

const TWO_LIT_HOUSES = (
  <Village
    houses={[
      { id: 'first', colour: 'amber', lit: true },
      { id: 'second', colour: 'sky', lit: true },
    ]}
  />
);

interface Props {
  top?: ReactNode;
  children: ReactNode;
  village?: ReactNode;
  /** On the ground, scrolling with the rest when text is large. */
  actions?: ReactNode;
  /** On the ground too, and always on screen. */
  pinned?: ReactNode;
}

/** The layout of Home and its kin: words in the sky, houses on the horizon, actions on the ground. */
export function Scene({ top, children, village = TWO_LIT_HOUSES, actions, pinned }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Backdrop style={{ paddingTop: insets.top }}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View style={{ flexGrow: 1 }}>
          <Sky />
          <View style={column}>{top}</View>
          <Air>
            <Stars count={8} clearance={space.m} />
          </Air>
          <Stack style={column}>{children}</Stack>
          <Firmament />
          {village}
        </View>
        {actions && <Ground isLast={!pinned}>{actions}</Ground>}
      </ScrollView>
      {pinned && <Ground isLast>{pinned}</Ground>}
    </Backdrop>
  );
}
