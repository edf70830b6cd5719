import { useState } from 'react';

import { Button, Confirm, ErrorText, Stack } from '../../components';
import { useBackupCall, useBackupStatus, useDeleteAllData } from '../../hooks/useBackup';
import { RemovalQuestion } from '../backup/RemovalQuestion';

const QUESTION = {
  title: 'Delete all data?',
  detail:
    'This removes your places, rules and history, and cancels the alarm and every notification. It cannot be undone.',
};

export function DeleteAllData() {
  const deleteAllData = useDeleteAllData();
  const { hasCopies } = useBackupStatus();
  const { isBusy, problem, run } = useBackupCall();
  const [isAsking, setIsAsking] = useState(false);
  const question = { ...QUESTION, onCancel: () => setIsAsking(false) };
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
      {isAsking && hasCopies && (
        <RemovalQuestion {...question} verb="Delete all" losesData onAnswer={answer} />
      )}
      {isAsking && !hasCopies && (
        <Confirm {...question} confirmLabel="Delete everything" onConfirm={() => answer(false)} />
      )}
      <ErrorText message={problem} />
    </Stack>
  );
}
