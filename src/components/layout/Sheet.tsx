import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { maxContentWidth, space, target } from '../../utils/theme/theme';
import { IconButton } from '../controls/Button';
import { Fill, Row, Stack } from './boxes';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { Title } from './Title';

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colours.scrim};
`;

const Panel = styled(FadeIn)`
  flex-shrink: 1;
  width: 100%;
  max-width: ${maxContentWidth}px;
  align-self: center;
  gap: ${space.m}px;
  padding: ${space.m}px;
  border-top-left-radius: 28px;
  border-top-right-radius: 28px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${({ theme }) => theme.colours.line};
  background-color: ${({ theme }) => theme.colours.base};
`;

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  actions: ReactNode;
}

/** A panel that rises over the screen beneath it. */
export function Sheet({ title, subtitle, onClose, children, actions }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Scrim behavior="padding" style={{ paddingTop: insets.top + space.m }}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Panel rise={space.xl} style={{ paddingBottom: insets.bottom + space.m }}>
        <Row style={{ marginRight: -space.s }}>
          <Fill>
            <Title preset="action" beside={target.least + 2 * space.m}>
              {title}
            </Title>
            {subtitle && (
              <Text preset="caption" tone="soft">
                {subtitle}
              </Text>
            )}
          </Fill>
          <IconButton icon="close" label={t`Close`} onPress={onClose} testID="close" />
        </Row>
        <ScrollView bounces={false} style={{ flexGrow: 0, marginHorizontal: -space.m }}>
          <Stack style={{ paddingHorizontal: space.m }}>{children}</Stack>
        </ScrollView>
        <Stack $gap="s">{actions}</Stack>
      </Panel>
    </Scrim>
  );
}
