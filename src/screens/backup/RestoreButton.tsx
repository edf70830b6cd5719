import { t } from '@lingui/core/macro';

import { Button, ErrorText } from '../../components';
import { useBackup, useReplaced } from '../../hooks/useBackup';
import { type Offer, useBackupRestore, useBackupSearch } from '../../hooks/useBackupRestore';
import { shortDate } from '../../utils/format/dates';
import { RestoreQuestion } from './RestoreQuestion';

interface Props {
  kind: 'plain' | 'quiet';
  /** Shows `RestorePage`. With only a file to choose there is no need of it. */
  onOpenPage: () => void;
  onRestored?: (offer: Offer) => void;
}

export function RestoreButton({ kind, onOpenPage, onRestored }: Props) {
  const { cloudKind } = useBackup();
  const replaced = useReplaced();
  const restoring = useBackupRestore(onRestored);
  // Android has put any backup on the phone already, so it can be offered without contacting anyone.
  const [newest] = useBackupSearch(cloudKind === 'android').found;
  const date = newest && shortDate(newest.made.date);
  const label = date ? t`Restore backup of ${date}` : t`Restore from backup`;
  if (cloudKind || replaced.length > 0) {
    return (
      <Button label={label} kind={newest ? 'outlined' : kind} onPress={onOpenPage} testID="backup-restore" />
    );
  }
  return (
    <>
      <ErrorText message={restoring.problem} />
      <Button
        label={restoring.activity ?? label}
        kind={kind}
        disabled={restoring.activity !== null}
        onPress={restoring.openFile}
        testID="backup-import"
      />
      <RestoreQuestion {...restoring} />
    </>
  );
}
