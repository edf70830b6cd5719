import { Button, Dialog, ErrorText, Text } from '../../components';
import { useBackup, useBackupCall } from '../../hooks/useBackup';

const ON_IPHONE =
  'This iPhone’s backups can stay in iCloud, or be removed. Those of other phones stay either way.';
const ON_ANDROID =
  'Every backup on this phone is removed, also one that came from an earlier phone. Your Google account loses them at Android’s next backup.';

interface Props {
  title: string;
  detail: string;
  /** Begins the label of each answer. */
  verb: string;
  /** Whether something is lost even if the backups are kept. */
  losesData?: boolean;
  onAnswer: (removesCopies: boolean) => void;
  onCancel: () => void;
}

/** What becomes of the backups, when backup is switched off or the data is deleted. */
export function RemovalQuestion({ title, detail, verb, losesData, onAnswer, onCancel }: Props) {
  const { cloudKind, saveBeforeRemoval } = useBackup();
  const { isBusy, problem, run } = useBackupCall();
  const canKeep = cloudKind === 'icloud';

  function answer(removesCopies: boolean) {
    onCancel();
    onAnswer(removesCopies);
  }

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <ErrorText message={problem} />
          {canKeep ? (
            <Button
              label={`${verb}, keep backups`}
              kind="outlined"
              tone={losesData ? 'failed' : 'soft'}
              onPress={() => answer(false)}
              testID="confirm"
            />
          ) : (
            <Button
              label="Save a file first"
              disabled={isBusy}
              onPress={() => run(saveBeforeRemoval)}
              testID="backup-save-first"
            />
          )}
          <Button
            label={`${verb}, remove backups`}
            tone="failed"
            disabled={isBusy}
            onPress={() => answer(true)}
            testID={canKeep ? 'backup-remove' : 'confirm'}
          />
        </>
      }
    >
      <Text tone="soft">{detail}</Text>
      <Text tone="soft">{canKeep ? ON_IPHONE : ON_ANDROID}</Text>
    </Dialog>
  );
}
