// The native modules that every screen loads, for the tests that load it as a phone does.
import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';
import { Platform } from 'react-native';

const mockIsIphone = Platform.OS === 'ios';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () =>
  mockIsIphone
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);
