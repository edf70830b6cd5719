import { ConfirmedButton, ErrorText, Stack } from '../../components';
import { useSubmit } from '../../hooks/useSubmit';

export function DeleteAllData() {
  const { deleteAllData, errors } = useSubmit();
  return (
    <Stack $gap="s">
      <ConfirmedButton
        label="Delete all data"
        question={{
          title: 'Delete all data?',
          detail:
            'This removes your places, rules and history, and cancels the alarm and every notification. It cannot be undone.',
          confirmLabel: 'Delete everything',
        }}
        onPress={deleteAllData}
        testID="delete-all"
      />
      <ErrorText message={errors.form} />
    </Stack>
  );
}
