import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, Dialog, ErrorText, Remark, Text } from '../../components';
import { useBackup, useBackupCall, useBackupStatus } from '../../hooks/useBackup';

const ON_IPHONE = msg`This iPhone’s backups can stay in iCloud, or be removed. Those of other phones stay either way.`;
const ON_ANDROID = msg`Every backup on this phone is removed, also an earlier phone’s. Your Google account loses them at Android’s next backup.`;

interface Props {
  title: string;
  detail: string;
  keepLabel: string;
  removeLabel: string;
  /** Whether something is lost even if the backups are kept. */
  losesData?: boolean;
  onAnswer: (removesCopies: boolean) => void;
  onCancel: () => void;
}

/** What becomes of the backups, when backup is switched off or the data is deleted. */
export function RemovalQuestion({
  title,
  detail,
  keepLabel,
  removeLabel,
  losesData,
  onAnswer,
  onCancel,
}: Props) {
  const { cloudKind, saveBeforeRemoval } = useBackup();
  const { isBusy, problem, run } = useBackupCall();
  const { hasCopies } = useBackupStatus();
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const canKeep = cloudKind === 'icloud';

  async function save() {
    const saving = await saveBeforeRemoval();
    setSavedAs('savedAs' in saving ? saving.savedAs : null);
    return 'problem' in saving ? saving.problem : null;
  }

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
          {savedAs && (
            <Remark role="alert" icon="tick" tone="armed">{t`Saved and checked: ${savedAs}`}</Remark>
          )}
          {canKeep ? (
            <Button
              label={keepLabel}
              kind="outlined"
              tone={losesData ? 'failed' : 'soft'}
              onPress={() => answer(false)}
              testID="confirm"
            />
          ) : (
            <Button
              label={t`Save a file first`}
              disabled={isBusy}
              onPress={() => run(save)}
              testID="backup-save-first"
            />
          )}
          <Button
            label={removeLabel}
            tone="failed"
            disabled={isBusy}
            onPress={() => answer(true)}
            testID={canKeep ? 'backup-remove' : 'confirm'}
          />
        </>
      }
    >
      <Text tone="soft">{detail}</Text>
      {hasCopies && <Text tone="soft">{t(canKeep ? ON_IPHONE : ON_ANDROID)}</Text>}
    </Dialog>
  );
}
