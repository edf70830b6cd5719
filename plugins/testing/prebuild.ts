import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const root = resolve(__dirname, '../..');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const npx = (cwd: string, ...args: string[]) =>
  execFileSync('npx', ['--no', '--', ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });

/** A scratch copy of the project, so that tests never write native projects into the checkout. */
export function copyProject(): string {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  return copy;
}

export const prebuild = (project: string, platform: 'android' | 'ios', ...flags: string[]) =>
  npx(project, 'expo', 'prebuild', '--no-install', '--platform', platform, ...flags);

export const autolink = (platform: 'android' | 'apple'): unknown =>
  JSON.parse(npx(root, 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'));

/** The folders of all linked Android libraries: Expo's modules, and React Native's. */
export function androidLibraries(): string[] {
  type Linked = { sourceDir: string };
  const { modules } = autolink('android') as { modules: { projects?: Linked[] }[] };
  const { dependencies } = JSON.parse(
    npx(root, 'expo-modules-autolinking', 'react-native-config', '--platform', 'android', '--json'),
  ) as { dependencies: Record<string, { platforms: { android?: Linked } }> };
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
