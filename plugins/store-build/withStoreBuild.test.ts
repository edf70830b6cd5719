import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import {
  appPlist,
  bundledFiles,
  copyProject,
  prebuild,
  sharedPrebuild,
  STORE_SETTINGS,
  writeSettings,
} from '../testing/prebuild';
import { storesOf, teamFaults, UPLOAD_KEY, uploadKeyFaults } from './withStoreBuild';

const NO_KEY = Object.fromEntries(UPLOAD_KEY.map((name) => [name, '']));
const ON_EAS = { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'production' };

test.each([
  [{}, []],
  [{ STORE_BUILD: 'ios' }, ['ios']],
  [{ STORE_BUILD: 'yes' }, ['ios', 'android']],
  [{ EAS_BUILD_PROFILE: 'preview', EAS_BUILD_PLATFORM: 'android' }, []],
  [{ EAS_BUILD_PROFILE: 'production-wear', EAS_BUILD_PLATFORM: 'android' }, ['android']],
])('%j is for the stores %j', (env, stores) => {
  expect(storesOf(env)).toEqual(stores);
});

test.each([
  ['a build for oneself', {}, []],
  ['a build for the other store', { STORE_BUILD: 'ios' }, []],
  ['a build on EAS, which has its own', ON_EAS, []],
  ['a complete store build', STORE_SETTINGS, []],
  ['a store build with none', { STORE_BUILD: 'android' }, UPLOAD_KEY.map((name) => `${name} is not set`)],
  [
    'any build with half a key',
    { ...STORE_SETTINGS, STORE_BUILD: '', ANDROID_UPLOAD_KEY_ALIAS: '' },
    ['ALIAS is not set'],
  ],
  ['a missing file', { ...STORE_SETTINGS, ANDROID_UPLOAD_KEYSTORE: join(__dirname, 'no.jks') }, ['exists']],
  ['a relative path', { ...STORE_SETTINGS, ANDROID_UPLOAD_KEYSTORE: 'package.json' }, ['absolute']],
])('the upload key of %s', (_name, env, faults) => {
  expect(uploadKeyFaults(env)).toEqual(faults.map((fault) => expect.stringContaining(fault)));
});

test.each([
  [{ STORE_BUILD: 'android' }, undefined, []],
  [ON_EAS, undefined, []],
  [{ STORE_BUILD: 'ios' }, undefined, ['is not set']],
  [{}, 'My Team', ['ten capital']],
])('%j with the Apple team %s has the faults %j', (env, team, faults) => {
  expect(teamFaults(env, team)).toEqual(faults.map((fault) => expect.stringContaining(fault)));
});

test.each([
  ['android', NO_KEY, 'ANDROID_UPLOAD_KEYSTORE is not set'],
  ['ios', { APPLE_TEAM_ID: '' }, 'APPLE_TEAM_ID is not set'],
])('a prebuild for the %s store fails without signing, and says why', (platform, change, reason) => {
  const project = copyProject();
  try {
    writeSettings(project, { ...STORE_SETTINGS, ...change });
    expect(() => prebuild(project, platform)).toThrow(reason);
  } finally {
    rmSync(project, { recursive: true });
  }
});

test.each(['plain', 'store'])(
  "Gradle takes a %s build's key from the environment, after the template's",
  (build) => {
    const android = join(sharedPrebuild(build), 'android');
    const [, script] = readFileSync(join(android, 'app/build.gradle'), 'utf8').match(
      /signingConfig signingConfigs\.debug.*\napply from: new File\(rootDir, '(.+?)'\)\n$/s,
    );
    const gradle = readFileSync(join(android, script), 'utf8');
    expect([...gradle.matchAll(/exported\('(\w+)'\)/g)].map(([, name]) => name)).toEqual(UPLOAD_KEY);
    expect(gradle).toContain('android.buildTypes.release.signingConfig = upload');
  },
);

test('no password is written into the native projects', () => {
  const search = spawnSync('grep', ['-rl', 'secret-of-the', '.env', 'android', 'ios'], {
    cwd: sharedPrebuild('store'),
    encoding: 'utf8',
  });
  expect(search.stdout).toBe('.env\n');
});

test('the team signs the iPhone app, the watch app and both extensions', () => {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(sharedPrebuild('store'));
  const teams = IOSConfig.Target.getNativeTargets(xcode)
    .flatMap(([, target]) =>
      IOSConfig.XcodeUtils.getBuildConfigurationsForListId(xcode, target.buildConfigurationList),
    )
    .map(([, { buildSettings }]) => buildSettings.DEVELOPMENT_TEAM);
  expect(teams).toEqual(Array(8).fill(STORE_SETTINGS.APPLE_TEAM_ID));
});

test.each(['store', 'withoutWatches'])('a %s build has what the App Store asks of an upload', (build) => {
  const project = sharedPrebuild(build);
  const privacy = appPlist(project, 'PrivacyInfo.xcprivacy');
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyAccessedAPITypes.map(Object.values)).toEqual([
    ['NSPrivacyAccessedAPICategoryDiskSpace', ['E174.1']],
    ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1']],
    ['NSPrivacyAccessedAPICategoryUserDefaults', ['CA92.1']],
    ['NSPrivacyAccessedAPICategorySystemBootTime', ['35F9.1']],
  ]);
  expect(bundledFiles(project)).toContain('PrivacyInfo.xcprivacy');
  expect(appPlist(project, 'Info.plist').ITSAppUsesNonExemptEncryption).toBe(false);
});
