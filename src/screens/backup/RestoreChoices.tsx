import { useState } from 'react';

import { Choice, Field, Remark } from '../../components';
import { useBackup } from '../../hooks/useBackup';
import { type Offer, useBackupRestore } from '../../hooks/useBackupRestore';
import { FoundBackups } from './FoundBackups';
import { RestoreQuestion } from './RestoreQuestion';

interface Props {
  label?: string;
  /** While backup is off, iCloud is contacted only when the user asks. */
  asksBeforeLooking?: boolean;
  offersRemoval?: boolean;
  onChoose?: () => void;
  onRestored?: (offer: Offer) => void;
}

/** Every place that a backup can come from. */
export function RestoreChoices({ label, asksBeforeLooking, offersRemoval, onChoose, onRestored }: Props) {
  const { cloudKind } = useBackup();
  const restoring = useBackupRestore(onRestored, onChoose);
  const [wasAsked, setWasAsked] = useState(false);
  const { activity, problem, openFile } = restoring;
  return (
    <Field label={label} hint="You see what a backup holds before anything changes.">
      {asksBeforeLooking && !wasAsked ? (
        <Choice
          label="Look in iCloud"
          leadingIcon="cloud"
          onPress={() => setWasAsked(true)}
          testID="backup-look"
        />
      ) : (
        cloudKind && <FoundBackups {...restoring} offersRemoval={offersRemoval} />
      )}
      <Field error={problem}>
        {activity && (
          <Remark role="alert" icon="clock" tone="soft">
            {activity}
          </Remark>
        )}
        <Choice
          label="Restore from a file"
          leadingIcon="undo"
          disabled={activity !== null}
          onPress={openFile}
          testID="backup-import"
        />
      </Field>
      <RestoreQuestion {...restoring} />
    </Field>
  );
}
