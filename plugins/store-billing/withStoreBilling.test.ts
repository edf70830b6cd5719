import { AndroidConfig } from 'expo/config-plugins';
import { rmSync } from 'node:fs';

import { storesOf } from '../store-build/withStoreBuild';
import {
  appManifest,
  copyProject,
  prebuild,
  sharedPrebuild,
  STORE_SETTINGS,
  writeSettings,
} from '../testing/prebuild';
import { faultsIn } from './withStoreBilling';

const [IOS, ANDROID] = ['EXPO_PUBLIC_REVENUECAT_IOS_KEY', 'EXPO_PUBLIC_REVENUECAT_ANDROID_KEY'];
const COMPLETE = { ...STORE_SETTINGS, [ANDROID]: ' goog_example ' };
const faultsOf = (env) => faultsIn(env, storesOf(env));

test.each([
  ['a complete store build', COMPLETE],
  ['a build for oneself, with no settings', {}],
  ['a development build with a test key', { EAS_BUILD_PROFILE: 'development', [IOS]: 'test_example' }],
  ['a build for one store, with its key alone', { ...COMPLETE, STORE_BUILD: 'ios', [ANDROID]: '' }],
])('%s may go ahead', (_name, env) => {
  expect(faultsOf(env)).toEqual([]);
});

test.each([
  [{ [IOS]: undefined }, `${IOS} is not set`],
  [{ [ANDROID]: ' ' }, `${ANDROID} is not set`],
  [{ [IOS]: 'test_example' }, `${IOS} is a test key`],
  [{ [IOS]: 'goog_example' }, 'begins with appl_'],
  [{ [IOS]: 'appl_' }, 'begins with appl_'],
  [{ STORE_BUILD: '', [ANDROID]: 'sk_example' }, `${ANDROID} is a secret key`],
  [{ EXPO_PUBLIC_TERMS_URL: undefined }, 'EXPO_PUBLIC_TERMS_URL must be an https address'],
  [
    { EXPO_PUBLIC_PRIVACY_URL: 'http://app.example/privacy' },
    'EXPO_PUBLIC_PRIVACY_URL must be an https address',
  ],
  [
    {
      STORE_BUILD: '',
      EAS_BUILD_PROFILE: 'production',
      EAS_BUILD_PLATFORM: 'android',
      [IOS]: '',
      [ANDROID]: '',
    },
    `${ANDROID} is not set`,
  ],
])('%j is refused: %s', (change, fault) => {
  expect(faultsOf({ ...COMPLETE, ...change })).toEqual([expect.stringContaining(fault)]);
});

describe('a real prebuild', () => {
  let project;
  beforeAll(() => void (project = copyProject()));
  afterAll(() => rmSync(project, { recursive: true }));

  function prebuildWith(env, platform) {
    writeSettings(project, env);
    return prebuild(project, platform);
  }

  test('for a store fails without keys, and with a test key', () => {
    expect(() => prebuildWith({ STORE_BUILD: 'ios' }, 'ios')).toThrow(`${IOS} is not set`);
    expect(() => prebuildWith({ ...COMPLETE, [ANDROID]: 'test_example' }, 'android')).toThrow(
      'is a test key',
    );
  }, 120_000);

  test('with its settings succeeds, and lets a purchase survive a visit to another app', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      await appManifest(sharedPrebuild('store')),
    );
    expect(activity.$['android:launchMode']).toBe('singleTop');
  }, 120_000);
});
