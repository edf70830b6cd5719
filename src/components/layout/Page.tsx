import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { space, target } from '../../utils/theme/theme';
import { IconButton } from '../controls/Button';
import { column, Fill, Row, Stack } from './boxes';
import { Sky } from '../scene/Sky';
import { Title } from './Title';

const Header = styled(Row)`
  margin: ${space.s}px 0 ${space.s}px -${space.m - 2}px;
`;

const Footer = styled.View<{ $inset: number }>`
  padding: 12px 0 ${({ $inset }) => Math.max($inset, space.m)}px;
  background-color: ${({ theme }) => theme.colours.ground};
`;

interface Props {
  title: string;
  onBack: () => void;
  /** Something that scrolls. */
  children: ReactNode;
  footer?: ReactNode;
}

/** For the content container of a page's list or scroll view. */
export const pageContent = { ...column, paddingTop: space.s, paddingBottom: space.l };

/** The layout of every list and editor: a title, the content, and actions that stay above the keyboard. */
export function Page({ title, onBack, children, footer }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Fill style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }}>
      <Sky />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(0, space.m - insets.bottom)}
        style={{ flex: 1 }}
      >
        <View style={column}>
          <Header $gap="xs">
            <IconButton icon="back" label={t`Back`} onPress={onBack} testID="back" />
            <Title beside={target.least + space.l}>{title}</Title>
          </Header>
        </View>
        <Fill>{children}</Fill>
        {footer && (
          <Footer $inset={insets.bottom}>
            <Stack $gap="s" style={column}>
              {footer}
            </Stack>
          </Footer>
        )}
      </KeyboardAvoidingView>
    </Fill>
  );
}
