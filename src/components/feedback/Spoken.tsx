import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Stack } from '../layout/boxes';

/** Its children as one spoken element. A change of `label` is announced once, so keep countdowns out of it. */
export function Spoken({ label, children }: { label: string; children: ReactNode }) {
  const announced = useRef(label);
  useEffect(() => {
    if (announced.current !== label) AccessibilityInfo.announceForAccessibility(label);
    announced.current = label;
  }, [label]);
  return (
    <Stack $centred accessible role="summary" aria-label={label} style={{ gap: 6 }}>
      {children}
    </Stack>
  );
}
