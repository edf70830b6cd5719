import type { ComponentProps } from 'react';

import { Button } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { undoLabel } from '../../utils/format/changes';

type Props = { date: string; submit: Submit } & Pick<
  ComponentProps<typeof Button>,
  'kind' | 'height' | 'style'
>;

/** Takes back the latest step on the morning, while there is one. */
export function UndoButton({ date, submit, ...look }: Props) {
  const undo = useSnapshot(({ changes }) => changes[date]?.undo);
  if (!undo) return null;
  return (
    <Button
      {...look}
      label={undoLabel(undo)}
      icon="undo"
      onPress={() => submit({ type: 'undo', date })}
      testID="home-undo"
    />
  );
}
