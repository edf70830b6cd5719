import { t } from '@lingui/core/macro';
import { type ComponentProps, createContext, use, useEffect } from 'react';
import { Modal } from 'react-native';

import { Button } from '../controls/Button';
import { Stack } from '../layout/boxes';
import { Sheet } from '../layout/Sheet';

/** While true, open questions withdraw. A dialog would otherwise cover Stop and Snooze. */
export const Interrupted = createContext(false);

interface Props extends ComponentProps<typeof Sheet> {
  cancelLabel?: string;
}

/** A question over the screen. `Alert.alert` would do nothing in a browser. */
export function Dialog({ actions, children, cancelLabel = t`Cancel`, ...sheet }: Props) {
  const { title, onClose } = sheet;
  const isInterrupted = use(Interrupted);
  useEffect(() => void (isInterrupted && onClose()), [isInterrupted, onClose]);
  return isInterrupted ? null : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Sheet
        {...sheet}
        actions={
          <>
            {actions}
            <Button label={cancelLabel} kind="plain" onPress={onClose} testID="cancel" />
          </>
        }
      >
        {/* Focusable, so that a keyboard can scroll it on a small screen. */}
        <Stack tabIndex={0}>{children}</Stack>
      </Sheet>
    </Modal>
  );
}
