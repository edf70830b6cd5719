import { createContext, use, useEffect } from 'react';
import { Modal } from 'react-native';

import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';

/** While true, open questions withdraw. A dialog would otherwise cover Stop and Snooze. */
export const Interrupted = createContext(false);

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question before something is lost. `Alert.alert` would do nothing in a browser. */
export function Confirm({ title, detail, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel }: Props) {
  const interrupted = use(Interrupted);
  useEffect(() => {
    if (interrupted) onCancel();
  }, [interrupted, onCancel]);
  if (interrupted) return null;

  function confirm() {
    onCancel();
    onConfirm();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Sheet
        title={title}
        onClose={onCancel}
        actions={
          <>
            <Button label={confirmLabel} tone="failed" onPress={confirm} testID="confirm" />
            <Button label={cancelLabel} kind="plain" onPress={onCancel} />
          </>
        }
      >
        <Text tone="soft">{detail}</Text>
      </Sheet>
    </Modal>
  );
}

export const ConfirmDiscard = (props: Pick<Props, 'onConfirm' | 'onCancel'>) => (
  <Confirm
    title="Discard your changes?"
    detail="They have not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    {...props}
  />
);
