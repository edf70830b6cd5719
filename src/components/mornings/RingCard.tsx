import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, type View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { radius, target } from '../../utils/theme/theme';
import { Button } from '../controls/Button';
import { focusOn } from '../feedback/focusOn';
import { Card, Stack } from '../layout/boxes';
import { FadeIn } from '../layout/FadeIn';
import { animateTo } from '../layout/motion';
import { Text } from '../layout/Text';

const BREATH_MS = 2400;

const Outline = styled.View`
  flex: 1;
  border-radius: ${radius}px;
  border: 2px solid ${({ theme }) => theme.colours.answer};
`;

function BreathingBorder() {
  const { reduceMotion } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (reduceMotion) return undefined;
    const breath = [0.15, 1].map((value) => animateTo(opacity, value, BREATH_MS / 2));
    const loop = Animated.loop(Animated.sequence(breath));
    loop.start();
    return () => loop.stop();
  }, [opacity, reduceMotion]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}>
      <Outline />
    </Animated.View>
  );
}

interface Props {
  snoozeMinutes: number;
  /** Replaces Snooze with these words, so that a second tap hits nothing. */
  snoozedText: string | null;
  onStop: () => void;
  onSnooze: () => void;
}

export function RingCard({ snoozeMinutes, snoozedText, onStop, onSnooze }: Props) {
  const snooze = useRef<View>(null);
  useEffect(() => {
    if (!snoozedText && snooze.current) focusOn(snooze.current);
  }, [snoozedText]);
  return (
    <Card $gap="xl">
      {!snoozedText && <BreathingBorder />}
      <Button
        label={t({ message: 'Stop', comment: 'The button that ends a ringing alarm' })}
        kind="outlined"
        large
        height={target.answer}
        onPress={onStop}
        testID="ringing-stop"
      />
      <FadeIn key={snoozedText} duration={150}>
        {snoozedText ? (
          <Stack style={{ minHeight: target.snooze, justifyContent: 'center' }}>
            <Text preset="action" centred>
              {snoozedText}
            </Text>
          </Stack>
        ) : (
          <Button
            ref={snooze}
            label={t`Snooze ${{ minutes: snoozeMinutes }} min`}
            large
            height={target.snooze}
            onPress={onSnooze}
            testID="ringing-snooze"
          />
        )}
      </FadeIn>
    </Card>
  );
}

/** For a ring that cannot be snoozed. */
export function StopCard({ onStop }: Pick<Props, 'onStop'>) {
  const stop = useRef<View>(null);
  useEffect(() => void (stop.current && focusOn(stop.current)), []);
  return (
    <Card>
      <BreathingBorder />
      <Button
        ref={stop}
        label={t`Stop`}
        large
        height={target.snooze}
        onPress={onStop}
        testID="ringing-stop"
      />
    </Card>
  );
}
