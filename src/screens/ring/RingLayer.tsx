import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Cover, IconButton, Interrupted, Row } from '../../components';
import { useHasRing, useIsRinging } from '../../hooks/useRing';
import { RingScene } from './RingScene';

const RingCover = createContext({ isUp: false, lift() {} });

export const useRingCover = () => use(RingCover);

/** Shows a ring over every screen. After Snooze it stays until lifted, so that a second tap hits nothing. */
export function RingLayer({ children }: { children: ReactNode }) {
  const [hasRing, isRinging] = [useHasRing(), useIsRinging()];
  const [wasUp, setWasUp] = useState(false);
  const isUp = isRinging || (hasRing && wasUp);
  if (isUp !== wasUp) setWasUp(isUp);
  const cover = useMemo(() => ({ isUp, lift: () => setWasUp(false) }), [isUp]);
  useEffect(() => void (isRinging && Keyboard.dismiss()), [isRinging]);

  const back = (
    <Row>
      <IconButton icon="back" label="Back" onPress={cover.lift} />
    </Row>
  );
  return (
    <RingCover value={cover}>
      <Interrupted value={isUp}>{children}</Interrupted>
      {isUp && (
        <Cover label="Alarm" onBack={cover.lift}>
          <RingScene top={back} />
        </Cover>
      )}
    </RingCover>
  );
}
