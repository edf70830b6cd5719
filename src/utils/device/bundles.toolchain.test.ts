import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { fileLibrariesIn, storesIn } from '../testing/bundles';

const ROOT = resolve(__dirname, '../../..');
const EXPORT = resolve(ROOT, '.cache/phones');

beforeAll(() => {
  if (!existsSync(EXPORT))
    execFileSync('npm', ['run', 'export:phones'], {
      cwd: ROOT,
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: 'pipe',
    });
}, 600_000);

test.each(['ios', 'android'])(
  "the %s bundle has neither RevenueCat's browser SDK nor the practice store",
  (platform) => {
    expect(storesIn(EXPORT, platform)).toEqual(['phoneSdk']);
  },
);

test.each(['ios', 'android'])('the %s bundle has no library for calendar files', (platform) => {
  expect(fileLibrariesIn(EXPORT, platform)).toEqual([]);
});
