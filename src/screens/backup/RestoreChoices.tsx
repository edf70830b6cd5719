import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Choice, Field, Remark } from '../../components';
import { useBackup, useHour12, useReplaced } from '../../hooks/useBackup';
import { type Offer, useBackupRestore } from '../../hooks/useBackupRestore';
import { FoundBackups } from './FoundBackups';
import { RestoreQuestion } from './RestoreQuestion';
import { whenMade } from './words';

interface Props {
  label?: string;
  /** While backup is off, iCloud is contacted only when the user asks. */
  asksBeforeLooking?: boolean;
  offersRemoval?: boolean;
  onChoose?: () => void;
  onRestored?: (offer: Offer) => void;
}

const replacedHint = (dateAndTime: string) => t`As it was before the restore of ${dateAndTime}`;

/** Every place that a backup can come from. */
export function RestoreChoices({ label, asksBeforeLooking, offersRemoval, onChoose, onRestored }: Props) {
  const { cloudKind } = useBackup();
  const restoring = useBackupRestore(onRestored, onChoose);
  const [wasAsked, setWasAsked] = useState(false);
  const replaced = useReplaced();
  const hour12 = useHour12();
  const { activity, problem, openFile, openReplaced } = restoring;
  return (
    <Field label={label} hint={t`You see what a backup holds before anything changes.`}>
      {replaced.map((copy, index) => (
        <Choice
          key={copy.name}
          label={index === 0 ? t`Bring back replaced data` : t`Bring back earlier data`}
          hint={replacedHint(whenMade(copy.made, hour12))}
          leadingIcon="clock"
          icon="next"
          disabled={activity !== null}
          onPress={() => openReplaced(copy)}
          testID="backup-replaced"
        />
      ))}
      {asksBeforeLooking && !wasAsked ? (
        <Choice
          label={t`Look in iCloud`}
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
          label={t`Restore from a file`}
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
