import { t } from '@lingui/core/macro';
import { type ComponentProps, useState } from 'react';

import { Button } from '../../components';
import { ConfirmEdit } from '../rules/ConfirmEdit';

type Props = { label: string } & Pick<
  ComponentProps<typeof ConfirmEdit>,
  'title' | 'edit' | 'note' | 'onConfirm'
>;

/** Deletes, after a question that says which mornings change. */
export function DeleteButton({ label, ...question }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        kind="plain"
        tone="failed"
        onPress={() => setIsAsking(true)}
        testID="kind-delete"
      />
      {isAsking && <ConfirmEdit {...question} confirmLabel={t`Delete`} onCancel={() => setIsAsking(false)} />}
    </>
  );
}
