import { type ComponentProps, useState } from 'react';

import { Button } from '../controls/Button';
import { Confirm } from './Confirm';

interface Props extends ComponentProps<typeof Button> {
  /** Asked before `onPress` is called. Null when there is nothing to lose. */
  question: Omit<ComponentProps<typeof Confirm>, 'onConfirm' | 'onCancel'> | null;
  onPress: () => void;
}

export function ConfirmedButton({ question, onPress, ...button }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" tone="failed" {...button} onPress={question ? () => setAsking(true) : onPress} />
      {asking && question && <Confirm {...question} onConfirm={onPress} onCancel={() => setAsking(false)} />}
    </>
  );
}
