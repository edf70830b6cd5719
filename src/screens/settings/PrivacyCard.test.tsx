import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { bandAt, themeFor } from '../../utils/theme/theme';
import { PrivacyCard } from './PrivacyCard';

test('the card names each party that gets anything, and only this phone’s cloud', () => {
  render(
    <ThemeProvider theme={themeFor(bandAt(0), true)}>
      <PrivacyCard hasWatches />
    </ThemeProvider>,
  );
  const card = screen.getByTestId('settings-privacy');
  const clouds = [/iCloud.*not encrypt.*device backup/, /Google account.*not encrypt/];
  const [own, other] = Platform.OS === 'ios' ? clouds : clouds.reverse();
  for (const words of [/RevenueCat, also in limited mode/, /connect Google/, own, /watch/, /anyone else/]) {
    expect(card).toHaveTextContent(words);
  }
  expect(card).not.toHaveTextContent(other);
});
