import type { ComponentProps } from 'react';

import { Confirm } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import type { Edit } from '../../hooks/usePreview';

interface Props extends Omit<ComponentProps<typeof Confirm>, 'detail'> {
  edit: Edit;
  note?: string | undefined;
}

/** A question that says which mornings the edit would change. */
export function ConfirmEdit({ edit, note, ...question }: Props) {
  const changes = useChangedMornings(edit);
  return <Confirm {...question} detail={note ? `${changes}\n\n${note}` : changes} />;
}
