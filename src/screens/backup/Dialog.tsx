import { type ComponentProps, use, useEffect } from 'react';
import { Modal } from 'react-native';

import { Button, Interrupted, Sheet, Stack } from '../../components';

/** A question with more to show, or more answers, than `Confirm` has room for. It too gives way to a ring. */
export function Dialog({ actions, children, ...sheet }: ComponentProps<typeof Sheet>) {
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
            <Button label="Cancel" kind="plain" onPress={onClose} />
          </>
        }
      >
        {/* Focusable, so that a keyboard can scroll it on a small screen. */}
        <Stack tabIndex={0}>{children}</Stack>
      </Sheet>
    </Modal>
  );
}
