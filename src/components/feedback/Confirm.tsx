import { t } from '@lingui/core/macro';

import { Button } from '../controls/Button';
import { Text } from '../layout/Text';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question before something is lost. */
export function Confirm({ title, detail, confirmLabel, cancelLabel, onConfirm, onCancel }: Props) {
  function confirm() {
    onCancel();
    onConfirm();
  }
  return (
    <Dialog
      title={title}
      cancelLabel={cancelLabel}
      onClose={onCancel}
      actions={<Button label={confirmLabel} tone="failed" onPress={confirm} testID="confirm" />}
    >
      <Text tone="soft">{detail}</Text>
    </Dialog>
  );
}

export const ConfirmDiscard = (props: Pick<Props, 'onConfirm' | 'onCancel'>) => (
  <Confirm
    title={t`Discard your changes?`}
    detail={t`They have not been saved.`}
    confirmLabel={t`Discard`}
    cancelLabel={t`Keep editing`}
    {...props}
  />
);
