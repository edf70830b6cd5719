import { t } from '@lingui/core/macro';

import { Button, ErrorText, Text } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import type { Edit } from '../../hooks/usePreview';

function Changes(edit: Edit) {
  return (
    <Text preset="caption" aria-live="polite" testID="kind-changes">
      {useChangedMornings(edit, true)}
    </Text>
  );
}

interface Props {
  /** Null while there is nothing that could be saved. */
  edit: Edit | null;
  error: string | undefined;
  label?: string;
  onSave: () => void;
  testID: string;
}

/** Save, under the next morning that saving changes. */
export function SaveFooter({ edit, error, label = t`Save`, onSave, testID }: Props) {
  return (
    <>
      {edit && <Changes {...edit} />}
      <ErrorText message={error} />
      <Button label={label} onPress={onSave} testID={testID} />
    </>
  );
}
