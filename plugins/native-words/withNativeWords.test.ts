import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig, XML } from 'expo/config-plugins';

import { appManifest, appPlist, sharedPrebuild } from '../testing/prebuild';

const LANGUAGES = ['en', 'de', 'es', 'fr', 'nl', 'sv'];

/** Its French catalog is scratch.po. */
let project;
beforeAll(() => void (project = sharedPrebuild('store')));

const read = (...path) => readFileSync(join(project, ...path), 'utf8');
const textIn = (folder, files) =>
  readdirSync(join(project, folder), { recursive: true })
    .filter((name) => files.test(name))
    .map((name) => read(folder, name))
    .join('\n');
const found = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();

describe('Android', () => {
  /** As written, with Android's escapes. */
  async function words(folder, language) {
    const values = language ? `values-${language}` : 'values';
    const { resources } = await XML.parseXMLAsync(read('android', folder, values, 'words.xml'));
    return Object.fromEntries(resources.string.map(({ $, _ }) => [$.name, _]));
  }

  test.each(['app/src/main/res', 'words/system-alarm', 'words/wear'])(
    '%s has every word in every language, and English for any other',
    async (folder) => {
      const english = await words(folder);
      expect(await words(folder, 'en')).toEqual(english);
      for (const language of LANGUAGES) {
        const translated = await words(folder, language);
        expect(Object.keys(translated)).toEqual(Object.keys(english));
        expect(translated.words_language).toBe(language);
      }
    },
  );

  test('a translation is escaped, and its percent sign is doubled only beside a blank', async () => {
    expect(await words('words/system-alarm', 'fr')).toMatchObject({
      system_alarm_stop: String.raw`\?L\'arrêt \"à\" 100% & <b> \\ \@`,
      system_alarm_snooze: String.raw`L\'autre 5%% dans %1$d min`,
      system_alarm_check_title: 'Check your alarm',
    });
    const xml = read('android/words/system-alarm/values-fr/words.xml');
    expect(found(xml, /name="(\w+)" formatted="true"/g)).toEqual(['system_alarm_snooze']);
    const wear = { snoozed: 'Reportée', snoozedShort: 'Report', tomorrow: 'Tomorrow' };
    expect(await words('words/wear', 'fr')).toMatchObject(wear);
  });

  test.each([
    ['plugins/system-alarm/android', 'words/system-alarm', []],
    ['plugins/watch/wear', 'words/wear', ['app_name']],
  ])('%s is built with its words, uses just those, and has no others', async (module, folder, own) => {
    expect(read(module, 'build.gradle')).toContain(`res.srcDir new File(rootDir, '${folder}')`);
    const source = textIn(`${module}/src`, /\.(kt|xml)$/);
    const names = [...Object.keys(await words(folder)), ...own].sort();
    expect(found(source, /(?:R\.string\.|@string\/)(\w+)/g)).toEqual(names);
    expect(found(source, /<string name="(\w+)"/g)).toEqual(own);
  });

  test("the widget's name and description refer to translated words", async () => {
    const { receiver } = (await appManifest(project)).manifest.application[0];
    expect(receiver.map(({ $ }) => $['android:label'])).toContain('@string/widget_name');
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('>@string/widget_description<');
    expect(await words('app/src/main/res', 'fr')).toMatchObject({
      widget_name: String.raw`L\'heure \"à\" 100%`,
      widget_description: 'When your next morning starts, and where.',
    });
  });

  test("the system is told the app's languages", async () => {
    const [{ $ }] = (await appManifest(project)).manifest.application;
    const list = read('android/app/src/main/res', `${$['android:localeConfig'].slice(1)}.xml`);
    expect(found(list, /android:name="(\w+)"/g)).toEqual(LANGUAGES.toSorted());
  });
});

describe('iPhone', () => {
  /** Each line must be a whole entry. A .strings file's escapes are also JSON's. */
  const table = (language, name) =>
    Object.fromEntries(
      read(`ios/WakeTimePlanner/Supporting/${language}.lproj/${name}.strings`)
        .split('\n')
        .map((line) => line.match(/^(\w+) = (".+");$/))
        .map(([, key, value]) => [key, JSON.parse(value)]),
    );
  const keysIn = (folder) =>
    found(
      textIn(folder, /\.swift$/),
      /(?:NSLocalizedString\(|LocalizedStringResource = |AlarmButton\(text: |word\(|\.configurationDisplayName\(|\.description\()"(\w+)"/g,
    );

  test.each(['InfoPlist', 'Localizable'])('the app is built with %s.strings in every language', (name) => {
    for (const language of LANGUAGES)
      expect(Object.keys(table(language, name))).toEqual(Object.keys(table('en', name)));
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const { uuid } = IOSConfig.XcodeUtils.getApplicationNativeTarget({
      project: xcode,
      projectName: 'WakeTimePlanner',
    });
    const paths = xcode
      .pbxResourcesBuildPhaseObj(uuid)
      .files.map(
        ({ value }) => xcode.pbxFileReferenceSection()[xcode.pbxBuildFileSection()[value].fileRef]?.path,
      );
    expect(found(paths.join(), new RegExp(`(\\w+)\\.lproj/${name}`, 'g'))).toEqual(LANGUAGES.toSorted());
  });

  test('a translation is escaped, and a missing one is English', () => {
    expect(table('fr', 'Localizable')).toMatchObject({
      Stop: `?L'arrêt "à" 100% & <b> \\ @`,
      check_title: 'Check your alarm',
    });
    expect(table('fr', 'InfoPlist').NSAlarmKitUsageDescription).toBe(`L'alarme "sûre"\nà 100%`);
  });

  test('Info.plist lists the languages, and has each purpose in English', () => {
    const info = appPlist(project, 'Info.plist');
    expect(info).toMatchObject({ ...table('en', 'InfoPlist'), CFBundleLocalizations: LANGUAGES });
    // The development client's is not in a release.
    const untranslated = Object.keys(info).filter(
      (key) => key.endsWith('UsageDescription') && !table('en', 'InfoPlist')[key],
    );
    expect(untranslated).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('the alarm uses just the words that there are', () => {
    expect(keysIn('plugins/system-alarm/ios')).toEqual(Object.keys(table('en', 'Localizable')).sort());
  });

  test.each(['watch-app', 'watch-face', 'widget'])('%s has its words in every language', (target) => {
    const { strings } = JSON.parse(read('plugins/watch/apple', target, 'Localizable.xcstrings'));
    const used = keysIn('plugins/watch/apple').filter(
      (key) => target !== 'watch-app' || !/^widget/.test(key),
    );
    expect(Object.keys(strings).sort()).toEqual(used);
    for (const { localizations } of Object.values(strings))
      expect(Object.keys(localizations)).toEqual(LANGUAGES);
    const inFrench = (key) => strings[key].localizations.fr.stringUnit.value;
    expect(['snoozed', 'snoozedShort', 'tomorrow'].map(inFrench)).toEqual(['Reportée', 'Report', 'Tomorrow']);
  });
});

test('no native code has words for a user', () => {
  /** Names of modules and files, logs, and errors, of which the app shows only the code. */
  const NOT_SHOWN =
    /^\s*(\/\/|\/?\*)|Name\(|Error\(|Exception\(|Failure|\b(require\w*|check|error|NSLog)\b|Log\./;
  const lines = textIn('plugins', /^(?!.*\/tests?\/).*\.(kt|swift)$/).split('\n');
  const shown = lines.filter((line) => !NOT_SHOWN.test(line)).join('\n');
  expect(found(shown, /"([A-Z][a-z]+(?: [^"\n]+)?)"/g)).toEqual([
    // Keys in Localizable.strings, the intents' hidden parameters, a folder, and a reason for `require`.
    ...['Alarm', 'Backups', 'Date', 'Label', 'Minutes', 'Snooze', 'Stop'],
    'The mornings are not in date order, one for each date.',
    // Part of a name in the list's words.
    'Tomorrow',
  ]);
});
