import { useNavigation } from '@react-navigation/native';

import { Choice } from '../../components';
import type { Navigation } from '../routes';

export function HelpRow() {
  const navigation = useNavigation<Navigation>();
  return (
    <Choice
      label="Help"
      hint="Test ring, phone checks and alarm log"
      leadingIcon="question"
      icon="next"
      onPress={() => navigation.navigate('Help')}
      testID="settings-help"
    />
  );
}
