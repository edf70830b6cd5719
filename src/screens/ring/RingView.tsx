import type { ReactNode } from 'react';

import { useRingCover } from './RingLayer';
import { RingScene } from './RingScene';

/** For a screen that shows a snooze itself, once the cover has been lifted. */
export const RingView = ({ menu }: { menu?: ReactNode }) =>
  useRingCover().isUp ? null : <RingScene menu={menu} />;
