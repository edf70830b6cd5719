import { msg, t } from '@lingui/core/macro';

import { Card, Choice, ConfirmedButton, ErrorText, Note, Remark } from '../../components';
import { useBackup, useBackupCall, useHour12 } from '../../hooks/useBackup';
import { type FoundBackup, type Restoring, useBackupSearch } from '../../hooks/useBackupRestore';
import { whenMade } from './words';

const NONE = {
  icloud: msg`No backup found in iCloud so far. On a new iPhone it takes a connection and some minutes.`,
  android: msg`There is no backup on this phone. Android brings one only while it installs the app.`,
};

const removeAll = () => ({
  title: t`Remove all these backups?`,
  detail: t`This includes those of other phones. Your data on this phone stays. It cannot be undone.`,
  confirmLabel: t`Remove them`,
});

function origin({ isOwn, isOnPhone }: FoundBackup) {
  const maker = isOwn ? t`This phone` : t`Another phone or installation`;
  return isOnPhone ? maker : `${maker}. ${t`Not downloaded yet.`}`;
}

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
  if (problem) return <Note>{`${t`Backups cannot be looked for.`} ${problem}`}</Note>;
  return (
    <>
      {found.map((backup) => (
        <Choice
          key={backup.name}
          label={whenMade(backup.made, hour12)}
          hint={origin(backup)}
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
            {isLooking ? t`Still looking for backups…` : t(NONE[cloudKind])}
          </Remark>
        </Card>
      )}
      {offersRemoval && found.length > 0 && (
        <ConfirmedButton
          label={t`Remove these backups`}
          question={removeAll()}
          disabled={removal.isBusy}
          onPress={() => removal.run(removeAllCopies)}
          testID="backup-remove-all"
        />
      )}
      <ErrorText message={removal.problem} />
    </>
  );
}
