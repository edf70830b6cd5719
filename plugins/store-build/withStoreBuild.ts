// Expo compiles only this file of a config plugin, so it imports no other TypeScript.
import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';

import { type ConfigPlugin, withAppBuildGradle, withDangerousMod, withPlugins } from 'expo/config-plugins';

type Environment = Partial<Record<string, string>>;
type Store = 'ios' | 'android';

/** The stores that this build is for: none, unless it is told. */
export function storesOf({ STORE_BUILD, EAS_BUILD_PROFILE, EAS_BUILD_PLATFORM }: Environment): Store[] {
  const isProduction = EAS_BUILD_PROFILE?.startsWith('production');
  const target = STORE_BUILD || (isProduction ? (EAS_BUILD_PLATFORM ?? 'both') : '');
  if (target === 'ios' || target === 'android') return [target];
  return target ? ['ios', 'android'] : [];
}

/** EAS keeps the keys itself, and puts them in after the prebuild. */
const mustBringKey = (env: Environment, store: Store) => storesOf(env).includes(store) && !env.EAS_BUILD;

/** signing.gradle reads the same names. */
export const UPLOAD_KEY = [
  'ANDROID_UPLOAD_KEYSTORE',
  'ANDROID_UPLOAD_KEYSTORE_PASSWORD',
  'ANDROID_UPLOAD_KEY_ALIAS',
  'ANDROID_UPLOAD_KEY_PASSWORD',
];

/** Half a key is a mistake in any build. No fault prints a value. */
export function uploadKeyFaults(env: Environment): string[] {
  const missing = UPLOAD_KEY.filter((name) => !env[name]);
  if (missing.length === UPLOAD_KEY.length && !mustBringKey(env, 'android')) return [];
  if (missing.length > 0) return missing.map((name) => `${name} is not set.`);
  const keystore = env.ANDROID_UPLOAD_KEYSTORE ?? '';
  return isAbsolute(keystore) && existsSync(keystore)
    ? []
    : ['ANDROID_UPLOAD_KEYSTORE must be the absolute path of a file that exists.'];
}

export function teamFaults(env: Environment, team: string | undefined): string[] {
  if (!team) return mustBringKey(env, 'ios') ? ['APPLE_TEAM_ID is not set.'] : [];
  return /^[A-Z0-9]{10}$/.test(team) ? [] : ['APPLE_TEAM_ID must be ten capital letters and digits.'];
}

function refuse(faults: string[]) {
  if (faults.length > 0)
    throw new Error(['This build cannot be signed. See docs/release.md.', ...faults].join('\n'));
}

const APPLY_SIGNING = "\napply from: new File(rootDir, '../plugins/store-build/signing.gradle')\n";

// Keys are checked inside mods, so that a prebuild needs only its own platform's, and an export none.
const withUploadKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    refuse(uploadKeyFaults(process.env));
    if (!mod.modResults.contents.includes(APPLY_SIGNING)) mod.modResults.contents += APPLY_SIGNING;
    return mod;
  });

const withAppleTeam: ConfigPlugin = (config) => {
  const appleTeamId = process.env.APPLE_TEAM_ID || config.ios?.appleTeamId;
  return withDangerousMod({ ...config, ios: { ...config.ios, appleTeamId } }, [
    'ios',
    (mod) => {
      refuse(teamFaults(process.env, appleTeamId));
      return mod;
    },
  ]);
};

/** List it before the watch's plugin, which gives the team to its targets. */
const withStoreBuild: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['./plugins/store-billing/withStoreBilling.ts', { stores: storesOf(process.env) }],
    withUploadKey,
    withAppleTeam,
  ]);

export default withStoreBuild;
