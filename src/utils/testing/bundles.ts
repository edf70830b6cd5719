import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Text that only this part of the app has, and that survives minifying and Hermes. */
const MARKS = {
  browserSdk: ['e.revenue.cat', 'rc-simulated-store'],
  phoneSdk: ['Purchases-CustomerInfoUpdated'],
  practiceStore: ['practice-store', 'Practice store', 'practice-unreachable'],
};

/** Which stores are in an export's code for this platform. */
export function storesIn(folder: string, platform: 'web' | 'ios' | 'android'): string[] {
  const code = join(folder, '_expo/static/js', platform);
  const bundles = readdirSync(code).map((name) => readFileSync(join(code, name)));
  const has = (mark: string) => bundles.some((bundle) => bundle.includes(mark));
  return Object.entries(MARKS).flatMap(([name, marks]) => (marks.some(has) ? name : []));
}
