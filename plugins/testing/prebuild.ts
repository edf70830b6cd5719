import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const root = resolve(__dirname, '../..');
const LANGUAGE = 'src/utils/language';
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const npx = (cwd: string, ...args: string[]) =>
  execFileSync('npx', ['--no', '--', ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });

/** A scratch copy of the project, so that tests never write native projects into the checkout. */
export function copyProject(): string {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'lingui.config.js', 'assets', 'plugins', LANGUAGE]) {
    cpSync(join(root, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  return copy;
}

export const prebuild = (project: string, platform: 'android' | 'ios' | 'all', ...flags: string[]) =>
  npx(project, 'expo', 'prebuild', '--no-install', '--platform', platform, ...flags);

export function writeSettings(project: string, settings: Record<string, string>) {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
  writeFileSync(join(project, '.env'), lines.join('\n'));
}

export const STORE_SETTINGS = {
  STORE_BUILD: 'both',
  EXPO_PUBLIC_REVENUECAT_IOS_KEY: 'appl_example',
  EXPO_PUBLIC_REVENUECAT_ANDROID_KEY: 'goog_example',
  EXPO_PUBLIC_TERMS_URL: 'https://app.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://app.example/privacy',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  APPLE_TEAM_ID: 'AB12CD34EF',
  // Any file will do, since only Gradle opens it.
  ANDROID_UPLOAD_KEYSTORE: __filename,
  ANDROID_UPLOAD_KEYSTORE_PASSWORD: 'secret-of-the-store',
  ANDROID_UPLOAD_KEY_ALIAS: 'upload',
  ANDROID_UPLOAD_KEY_PASSWORD: 'secret-of-the-key',
};

const BUILDS = { plain: {}, store: STORE_SETTINGS, withoutWatches: { WITHOUT_WATCHES: '1' } };

/** Both native projects, generated once for all the test files of a run. Tests only read them. */
export function sharedPrebuild(build: keyof typeof BUILDS = 'plain'): string {
  const shared = join(process.env.SHARED_PREBUILDS as string, build);
  if (existsSync(shared)) return shared;
  const project = copyProject();
  try {
    writeSettings(project, BUILDS[build]);
    // One build has a catalog that is hard to escape, and mostly untranslated.
    if (build === 'store')
      cpSync(join(root, 'plugins/native-words/scratch.po'), join(project, LANGUAGE, 'catalogs/fr.po'));
    prebuild(project, 'all');
    renameSync(project, shared);
  } catch (error) {
    rmSync(project, { recursive: true });
    // Another worker may have finished the same one first.
    if (!existsSync(shared)) throw error;
  }
  return shared;
}

/** A copy of the plain prebuild, for a test that runs another over it. */
export function copyPrebuild(): string {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  cpSync(sharedPrebuild(), copy, { recursive: true });
  return copy;
}

export const publicConfig = (project: string): unknown =>
  JSON.parse(npx(project, 'expo', 'config', '--json'));

export const appPlist = (project: string, name: string) =>
  plist.parse(readFileSync(join(project, 'ios/WakeTimePlanner', name), 'utf8'));

export const appManifest = (project: string) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml'));

/** The files that Xcode copies to the top level of the iPhone app's bundle. */
export function bundledFiles(project: string): string[] {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
  const app = IOSConfig.XcodeUtils.getApplicationNativeTarget({
    project: xcode,
    projectName: 'WakeTimePlanner',
  });
  const { files } = xcode.pbxResourcesBuildPhaseObj(app.uuid) as { files: { comment: string }[] };
  return files.map(({ comment }) => comment.replace(' in Resources', ''));
}

export const autolink = (platform: 'android' | 'apple', ...flags: string[]): unknown =>
  JSON.parse(npx(root, 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json', ...flags));

/** React Native's libraries, by name. The flags are those of the generated project's own command. */
export function reactNativeLibraries(platform: 'android' | 'ios', ...flags: string[]) {
  type Libraries = Record<string, { platforms: { android?: { sourceDir: string } } }>;
  const command = ['react-native-config', ...flags, '--platform', platform, '--json'];
  return (JSON.parse(npx(root, 'expo-modules-autolinking', ...command)) as { dependencies: Libraries })
    .dependencies;
}

/** The folders of all linked Android libraries: Expo's modules, and React Native's. */
export function androidLibraries(): string[] {
  type Linked = { sourceDir: string };
  const { modules } = autolink('android') as { modules: { projects?: Linked[] }[] };
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(reactNativeLibraries('android')).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
