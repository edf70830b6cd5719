import { t } from '@lingui/core/macro';

import { Button } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useUpEarly } from '../../hooks/useUpEarly';

/** "I'm up" and its Undo, whatever else Home shows. */
export function UpEarlyButtons() {
  const { getUp, undo } = useUpEarly();
  const hasOtherUndo = useSnapshot(({ morning, changes }) => Boolean(morning && changes[morning.date]?.undo));
  return (
    <>
      {getUp && <Button label={t`I’m up`} kind="outlined" icon="sun" onPress={getUp} testID="home-up" />}
      {undo && (
        <Button
          label={t`Undo “I’m up”`}
          kind="quiet"
          icon="undo"
          onPress={undo}
          testID={hasOtherUndo ? 'home-undo-up' : 'home-undo'}
        />
      )}
    </>
  );
}
