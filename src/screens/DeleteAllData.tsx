import { useState } from 'react';

import { Button, Confirm, ErrorText, Stack } from '../components';
import { useSubmit } from '../hooks/useSubmit';

export function DeleteAllData() {
  const { deleteAllData, errors } = useSubmit();
  const [asking, setAsking] = useState(false);
  return (
    <Stack $gap="s">
      <Button
        label="Delete all data"
        kind="plain"
        tone="failed"
        onPress={() => setAsking(true)}
        testID="delete-all"
      />
      <ErrorText message={errors.form} />
      {asking && (
        <Confirm
          title="Delete all data?"
          detail="This removes your places, rules and history, and cancels the alarm and every notification. It cannot be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteAllData}
          onCancel={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
