import { t } from '@lingui/core/macro';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Cover, IconButton, Interrupted, Row } from '../../components';
import { useHasRing, useIsRinging } from '../../hooks/useRing';
import { useTestRing } from '../../hooks/useTestRing';
import { RingScene } from './RingScene';
import { TestRingScene } from './TestRingScene';

const RingCover = createContext({ isUp: false, lift() {} });

export const useRingCover = () => use(RingCover);

/** Shows a ring or the test ring over every screen. After Snooze it stays until lifted, so that a second tap hits nothing. */
export function RingLayer({ children }: { children: ReactNode }) {
  const [hasRing, isRinging] = [useHasRing(), useIsRinging()];
  const [wasUp, setWasUp] = useState(false);
  const isUp = isRinging || (hasRing && wasUp);
  if (isUp !== wasUp) setWasUp(isUp);
  const cover = useMemo(() => ({ isUp, lift: () => setWasUp(false) }), [isUp]);
  const isTesting = useTestRing()?.status === 'ringing';
  useEffect(() => void ((isRinging || isTesting) && Keyboard.dismiss()), [isRinging, isTesting]);

  const back = (
    <Row>
      <IconButton icon="back" label={t`Back`} onPress={cover.lift} testID="back" />
    </Row>
  );
  return (
    <RingCover value={cover}>
      <Interrupted value={isUp || isTesting}>{children}</Interrupted>
      {(isUp || isTesting) && (
        <Cover label={t`Alarm`} onBack={cover.lift}>
          {isUp ? <RingScene top={back} /> : <TestRingScene />}
        </Cover>
      )}
    </RingCover>
  );
}
