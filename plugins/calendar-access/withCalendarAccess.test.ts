import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { copyProject, prebuild } from '../testing/prebuild';

let project;
jest.setTimeout(180_000);
beforeEach(() => (project = copyProject()));
afterEach(() => rmSync(project, { recursive: true }));

function infoPlist() {
  prebuild(project, 'ios');
  return plist.parse(readFileSync(join(project, 'ios/WakeTimePlanner/Info.plist'), 'utf8'));
}
const googleSchemes = ({ CFBundleURLTypes }) =>
  CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes).filter((scheme) =>
    scheme.includes('google'),
  );

test('Android may read calendars and not write them, and needs no Firebase project', async () => {
  prebuild(project, 'android');
  const path = join(project, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  const permissions = manifest['uses-permission'].map(
    ({ $ }) => `${$['android:name']} ${$['tools:node'] ?? 'kept'}`,
  );
  expect(permissions.filter((line) => line.includes('CALENDAR')).sort()).toEqual([
    'android.permission.READ_CALENDAR kept',
    'android.permission.WRITE_CALENDAR remove',
  ]);
  expect(readFileSync(join(project, 'android/app/build.gradle'), 'utf8')).not.toContain('google-services');
});

test('an iPhone says why it reads calendars, and asks for no reminders', () => {
  const info = infoPlist();
  expect(
    Object.entries(info)
      .filter(([key]) => /Calendars|Reminders/.test(key))
      .sort(),
  ).toEqual([
    ['NSCalendarsFullAccessUsageDescription', expect.stringContaining('never changes them')],
    ['NSCalendarsUsageDescription', expect.stringContaining('never changes them')],
  ]);
  expect(googleSchemes(info)).toEqual([]);
});

test('with a client id, Google can send the user back to an iPhone', () => {
  writeFileSync(join(project, '.env'), 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID=12-ab.apps.googleusercontent.com\n');
  expect(googleSchemes(infoPlist())).toEqual(['com.googleusercontent.apps.12-ab']);
});
