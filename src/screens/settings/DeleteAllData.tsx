import { useState } from 'react';

import { Button, Confirm, ErrorText, Stack } from '../../components';
import { useBackupCall, useBackupStatus, useDeleteAllData } from '../../hooks/useBackup';
import { RemovalQuestion } from '../backup/RemovalQuestion';

const DETAIL =
  'This removes your places, rules and history, and cancels the alarm and every notification. It cannot be undone.';
const DETAIL_WITH_REPLACED =
  'This removes your places, rules and history, also those that a restore replaced, and cancels the alarm and every notification. It cannot be undone.';

export function DeleteAllData() {
  const deleteAllData = useDeleteAllData();
  const { hasCopies, cloudKind, replaced } = useBackupStatus();
  const { isBusy, problem, run } = useBackupCall();
  const [isAsking, setIsAsking] = useState(false);
  const question = {
    title: 'Delete all data?',
    detail: replaced.length > 0 ? DETAIL_WITH_REPLACED : DETAIL,
    onCancel: () => setIsAsking(false),
  };
  // On Android a file that was only shared may not have been read yet, so a sure one is always offered.
  const offersMore = hasCopies || cloudKind === 'android';
  const answer = (removesCopies: boolean) => run(() => deleteAllData(removesCopies));
  return (
    <Stack $gap="s">
      <Button
        label="Delete all data"
        kind="plain"
        tone="failed"
        disabled={isBusy}
        onPress={() => setIsAsking(true)}
        testID="delete-all"
      />
      {isAsking && offersMore && (
        <RemovalQuestion
          {...question}
          keepLabel="Delete all, keep backups"
          removeLabel={hasCopies ? 'Delete all, remove backups' : 'Delete everything'}
          losesData
          onAnswer={answer}
        />
      )}
      {isAsking && !offersMore && (
        <Confirm {...question} confirmLabel="Delete everything" onConfirm={() => answer(false)} />
      )}
      <ErrorText message={problem} />
    </Stack>
  );
}
