import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EasJsonAccessor, EasJsonUtils } from '@expo/eas-json';

import { storesOf } from './withStoreBuild';

const EAS_JSON = readFileSync(join(__dirname, '../../eas.json'), 'utf8');

/** Every profile is resolved, since a bad `extends` shows no sooner. */
async function profilesIn(text, platform) {
  const file = EasJsonAccessor.fromRawString(text);
  const names = await EasJsonUtils.getBuildProfileNamesAsync(file);
  const resolve = async (name) => [name, await EasJsonUtils.getBuildProfileAsync(file, platform, name)];
  return Object.fromEntries(await Promise.all(names.map(resolve)));
}

test.each(['ios', 'android'])('on %s, exactly the profiles for a store get its checks', async (platform) => {
  const profiles = Object.entries(await profilesIn(EAS_JSON, platform));
  const forStore = profiles.filter(([, { distribution }]) => distribution === 'store');
  expect(forStore.map(([name]) => name)).toEqual(['production', 'production-wear']);
  expect(profiles.filter(([name]) => storesOf({ EAS_BUILD_PROFILE: name }).length > 0)).toEqual(forStore);
});

test('a preview can be installed, and the Wear profiles build the Wear module', async () => {
  const inWear = expect.stringMatching(/^plugins\/watch\/wear\/build\//);
  expect(await profilesIn(EAS_JSON, 'android')).toMatchObject({
    preview: { buildType: 'apk' },
    'preview-wear': { gradleCommand: ':wear:assembleRelease', applicationArchivePath: inWear },
    'production-wear': { gradleCommand: ':wear:bundleRelease', applicationArchivePath: inWear },
  });
});

test.each([
  ['"buildType"', '"buildKind"', 'buildKind'],
  ['"extends": "production"', '"extends": "prod"', 'prod'],
])("EAS's validator refuses %s written as %s", async (right, wrong, named) => {
  await expect(profilesIn(EAS_JSON.replace(right, wrong), 'android')).rejects.toThrow(named);
});
