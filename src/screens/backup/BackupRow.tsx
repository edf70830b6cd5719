import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Choice } from '../../components';
import { useBackupStatus } from '../../hooks/useBackup';
import type { Navigation } from '../routes';
import { statusWords } from './words';

export function BackupRow() {
  const navigation = useNavigation<Navigation>();
  const status = useBackupStatus();
  const { title, icon } = statusWords(status);
  return (
    <Choice
      label={t`Backup`}
      hint={status.isOn ? title : t`Off. Save or restore your set-up.`}
      leadingIcon={icon === 'warning' ? icon : 'cloud'}
      icon="next"
      onPress={() => navigation.navigate('Backup')}
      testID="settings-backup"
    />
  );
}
