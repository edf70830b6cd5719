import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each part's marks are text that only it has, and that survives minifying and Hermes. */
const partsIn =
  (marksOf: Record<string, string[]>) => (folder: string, platform: 'web' | 'ios' | 'android') => {
    const code = join(folder, '_expo/static/js', platform);
    const bundles = readdirSync(code).map((name) => readFileSync(join(code, name)));
    const has = (mark: string) => bundles.some((bundle) => bundle.includes(mark));
    return Object.entries(marksOf).flatMap(([name, marks]) => (marks.some(has) ? name : []));
  };

/** Which stores are in an export's code for this platform. */
export const storesIn = partsIn({
  browserSdk: ['e.revenue.cat', 'rc-simulated-store'],
  phoneSdk: ['Purchases-CustomerInfoUpdated'],
  practiceStore: ['practice-store', 'practice-unreachable'],
});

/** Which of the libraries that read calendar files are in it. */
export const fileLibrariesIn = partsIn({
  'ical.js': ['invalid ical body'],
  'rrule-temporal': ['Maximum candidate evaluations'],
  'windows-iana': ['Dateline Standard Time'],
});
