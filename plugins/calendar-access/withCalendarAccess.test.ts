import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { appManifest, appPlist, sharedPrebuild } from '../testing/prebuild';

const infoPlist = (build) => appPlist(sharedPrebuild(build), 'Info.plist');
const googleSchemes = ({ CFBundleURLTypes }) =>
  CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes).filter((scheme) =>
    scheme.includes('google'),
  );

test('Android may read calendars and not write them, and needs no Firebase project', async () => {
  const project = sharedPrebuild();
  const { manifest } = await appManifest(project);
  const permissions = manifest['uses-permission'].map(
    ({ $ }) => `${$['android:name']} ${$['tools:node'] ?? 'kept'}`,
  );
  expect(permissions.filter((line) => line.includes('CALENDAR')).sort()).toEqual([
    'android.permission.READ_CALENDAR kept',
    'android.permission.WRITE_CALENDAR remove',
  ]);
  expect(readFileSync(join(project, 'android/app/build.gradle'), 'utf8')).not.toContain('google-services');
});

test('an iPhone says why it reads calendars, and that it uses no reminders', () => {
  const info = infoPlist();
  expect(
    Object.entries(info)
      .filter(([key]) => /Calendars|Reminders/.test(key))
      .sort(),
  ).toEqual([
    ['NSCalendarsFullAccessUsageDescription', expect.stringContaining('never changes them')],
    ['NSCalendarsUsageDescription', expect.stringContaining('never changes them')],
    ['NSRemindersFullAccessUsageDescription', expect.stringContaining('does not use')],
    ['NSRemindersUsageDescription', expect.stringContaining('does not use')],
  ]);
  expect(googleSchemes(info)).toEqual([]);
});

test('with a client id, Google can send the user back to an iPhone', () => {
  expect(googleSchemes(infoPlist('store'))).toEqual(['com.googleusercontent.apps.12-ab']);
});
