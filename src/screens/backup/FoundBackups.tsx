import { Card, Choice, ConfirmedButton, ErrorText, Note, Remark } from '../../components';
import { useBackup, useBackupCall, useHour12 } from '../../hooks/useBackup';
import { type Restoring, useBackupSearch } from '../../hooks/useBackupRestore';
import { whenMade } from './words';

const NONE = {
  icloud:
    'No backup found in iCloud so far. On a new iPhone one can take some minutes to appear, and needs a connection.',
  android: 'There is no backup on this phone. Android brings one only while it installs the app.',
};

const REMOVE_ALL = {
  title: 'Remove all these backups?',
  detail: 'This includes those of other phones. Your data on this phone stays. It cannot be undone.',
  confirmLabel: 'Remove them',
};

/** The backups in the cloud, to choose one from. */
export function FoundBackups({
  openFound,
  activity,
  offersRemoval,
}: Restoring & { offersRemoval?: boolean }) {
  const { cloudKind, removeAllCopies } = useBackup();
  const { found, isLooking, problem } = useBackupSearch();
  const hour12 = useHour12();
  const removal = useBackupCall();
  if (problem) return <Note>{`Backups cannot be looked for. ${problem}`}</Note>;
  return (
    <>
      {found.map((backup) => (
        <Choice
          key={backup.name}
          label={whenMade(backup.made, hour12)}
          hint={`${backup.isOwn ? 'This phone' : 'Another phone or installation'}${backup.isOnPhone ? '' : '. Not downloaded yet.'}`}
          leadingIcon="cloud"
          icon="next"
          disabled={activity !== null}
          onPress={() => openFound(backup)}
          testID="backup-found"
        />
      ))}
      {cloudKind && (isLooking || found.length === 0) && (
        <Card aria-live="polite" testID="backup-search">
          <Remark icon={isLooking ? 'clock' : 'info'} tone="soft">
            {isLooking ? 'Still looking for backups…' : NONE[cloudKind]}
          </Remark>
        </Card>
      )}
      {offersRemoval && found.length > 0 && (
        <ConfirmedButton
          label="Remove these backups"
          question={REMOVE_ALL}
          disabled={removal.isBusy}
          onPress={() => removal.run(removeAllCopies)}
          testID="backup-remove-all"
        />
      )}
      <ErrorText message={removal.problem} />
    </>
  );
}
