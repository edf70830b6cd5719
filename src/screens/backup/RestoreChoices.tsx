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
  onRestored?: (offer: Offer) => void;
}

/** Every place that a backup can come from. */
export function RestoreChoices({ label, asksBeforeLooking, onRestored }: Props) {
  const { cloudKind } = useBackup();
  const restoring = useBackupRestore(onRestored);
  const [wasAsked, setWasAsked] = useState(false);
  const { activity, problem, openFile } = restoring;
  return (
    <Field label={label}>
      <Field error={problem}>
        <Choice
          label="Restore from a file"
          hint="You see what it holds before anything changes."
          leadingIcon="up"
          disabled={activity !== null}
          onPress={openFile}
          testID="backup-import"
        />
        {activity && (
          <Remark role="alert" icon="clock" tone="soft">
            {activity}
          </Remark>
        )}
      </Field>
      {asksBeforeLooking && !wasAsked ? (
        <Choice
          label="Look in iCloud"
          leadingIcon="cloud"
          onPress={() => setWasAsked(true)}
          testID="backup-look"
        />
      ) : (
        cloudKind && <FoundBackups {...restoring} />
      )}
      <RestoreQuestion {...restoring} />
    </Field>
  );
}
