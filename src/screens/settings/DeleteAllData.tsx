import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, Confirm, ErrorText, Stack } from '../../components';
import { useBackupCall, useBackupStatus, useDeleteAllData } from '../../hooks/useBackup';
import { RemovalQuestion } from '../backup/RemovalQuestion';

const detail = (hasReplaced: boolean) =>
  [
    t`This removes your places, rules and history, and cancels the alarm and every notification.`,
    hasReplaced && t`It also removes those that a restore replaced.`,
    t`It cannot be undone.`,
  ]
    .filter(Boolean)
    .join(' ');

export function DeleteAllData() {
  const deleteAllData = useDeleteAllData();
  const { hasCopies, cloudKind, replaced } = useBackupStatus();
  const { isBusy, problem, run } = useBackupCall();
  const [isAsking, setIsAsking] = useState(false);
  const question = {
    title: t`Delete all data?`,
    detail: detail(replaced.length > 0),
    onCancel: () => setIsAsking(false),
  };
  // On Android a file that was only shared may not have been read yet, so a sure one is always offered.
  const offersMore = hasCopies || cloudKind === 'android';
  const answer = (removesCopies: boolean) => run(() => deleteAllData(removesCopies));
  return (
    <Stack $gap="s">
      <Button
        label={t`Delete all data`}
        kind="plain"
        tone="failed"
        disabled={isBusy}
        onPress={() => setIsAsking(true)}
        testID="delete-all"
      />
      {isAsking && offersMore && (
        <RemovalQuestion
          {...question}
          keepLabel={t`Delete all, keep backups`}
          removeLabel={hasCopies ? t`Delete all, remove backups` : t`Delete everything`}
          losesData
          onAnswer={answer}
        />
      )}
      {isAsking && !offersMore && (
        <Confirm {...question} confirmLabel={t`Delete everything`} onConfirm={() => answer(false)} />
      )}
      <ErrorText message={problem} />
    </Stack>
  );
}
