import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Card, Field, Stack, StatusLine, Text, Toggle } from '../../components';
import { useBackup, useBackupCall, useBackupStatus } from '../../hooks/useBackup';
import { RemovalQuestion } from './RemovalQuestion';
import { statusWords } from './words';

export function BackupSwitch() {
  const { switchOn, switchOff } = useBackup();
  const status = useBackupStatus();
  const { problem, run } = useBackupCall();
  const [isAsking, setIsAsking] = useState(false);
  const { icon, tone, title, detail } = statusWords(status);

  function change(on: boolean) {
    if (!on && status.hasCopies) setIsAsking(true);
    else void run(on ? switchOn : () => switchOff(false));
  }

  return (
    <Field error={problem}>
      <Card $gap="s">
        <Toggle label={t`Back up automatically`} on={status.isOn} onChange={change} testID="backup-switch" />
        <Stack $gap="xs" aria-live="polite" testID="backup-status">
          <StatusLine icon={icon} tone={tone}>
            {title}
          </StatusLine>
          <Text preset="caption" tone="soft">
            {detail}
          </Text>
        </Stack>
      </Card>
      {isAsking && (
        <RemovalQuestion
          title={t`Switch backup off?`}
          detail={t`Your data and your alarm stay as they are.`}
          keepLabel={t`Switch off, keep backups`}
          removeLabel={t`Switch off, remove backups`}
          onAnswer={(removesCopies) => run(() => switchOff(removesCopies))}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Field>
  );
}
