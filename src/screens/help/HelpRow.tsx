import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Choice } from '../../components';
import type { Navigation } from '../routes';

export function HelpRow() {
  const navigation = useNavigation<Navigation>();
  return (
    <Choice
      label={t`Help`}
      hint={t`Test ring, phone checks and alarm log`}
      leadingIcon="question"
      icon="next"
      onPress={() => navigation.navigate('Help')}
      testID="settings-help"
    />
  );
}
