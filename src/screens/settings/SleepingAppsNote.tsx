import { Platform } from 'react-native';

import { Note } from '../../components';

/** Samsung puts apps that are seldom opened to sleep, and offers no way to ask whether it has. */
export function SleepingAppsNote() {
  if (Platform.OS !== 'android' || !/samsung/i.test(Platform.constants.Manufacturer)) return null;
  return (
    <Note>
      Add this app to “Never sleeping apps”, under Battery in your phone’s settings. Otherwise your phone may
      silence it after a few days.
    </Note>
  );
}
