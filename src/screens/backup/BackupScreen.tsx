import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Choice, Field, Form, Page } from '../../components';
import { useBackup, useBackupCall } from '../../hooks/useBackup';
import type { Offer } from '../../hooks/useBackupRestore';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { ScreenProps } from '../routes';
import { BackupSwitch } from './BackupSwitch';
import { RestoreChoices } from './RestoreChoices';
import { Restored } from './Restored';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { saveFile, cloudKind } = useBackup();
  const isOn = useSnapshot(({ settings }) => settings.backupOn);
  const saving = useBackupCall();
  const [restores, setRestores] = useState(0);
  const [restored, setRestored] = useState<Offer | null>(null);
  return (
    <Page title={t`Backup`} onBack={navigation.goBack}>
      {/* A new form starts at its top, where the outcome of a restore is. */}
      <Form key={restores}>
        {restored && <Restored offer={restored} showsAlarm />}
        <BackupSwitch />
        <Field
          label={t`Keep a copy yourself`}
          hint={t`Anyone who has the file can read your places and wake times.`}
          error={saving.problem}
        >
          <Choice
            label={t`Save a backup file`}
            hint={t`It restores on any phone`}
            leadingIcon="plus"
            disabled={saving.isBusy}
            onPress={() => saving.run(saveFile)}
            testID="backup-export"
          />
        </Field>
        <RestoreChoices
          label={t`Restore from backup`}
          asksBeforeLooking={cloudKind === 'icloud' && !isOn}
          offersRemoval={!isOn}
          onChoose={() => setRestored(null)}
          onRestored={(offer) => {
            setRestored(offer);
            setRestores(restores + 1);
          }}
        />
      </Form>
    </Page>
  );
}
