// Expo compiles only this file of a config plugin, so it imports no other TypeScript.
import { readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { runInNewContext } from 'node:vm';

import type * as Babel from '@babel/core';
import type * as LinguiCli from '@lingui/cli/api';
import type * as Lingui from '@lingui/core';
import {
  type ConfigPlugin,
  IOSConfig,
  withAppBuildGradle,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  XML,
} from 'expo/config-plugins';

interface Paths {
  /** The file that exports each group of messages, by their native names. */
  messages: string;
  /** The folder with a .po file for each language. */
  catalogs: string;
}

const ENGLISH = 'en';

/** The groups that each folder under android/ gets. The modules' build.gradle files name the last two. */
const ANDROID_FOLDERS = {
  'app/src/main/res': ['widgetName', 'widgetDescription'],
  'words/system-alarm': ['androidAlarm'],
  'words/wear': ['widgetName', 'face', 'wearFace'],
};

/** An Apple target reads only its own bundle. */
const APPLE_TARGETS = {
  'plugins/watch/apple/watch-app': ['face'],
  'plugins/watch/apple/watch-face': ['widgetName', 'widgetDescription', 'face'],
  'plugins/watch/apple/widget': ['widgetName', 'widgetDescription', 'face'],
};

type Groups = Record<string, Record<string, Lingui.MessageDescriptor>>;
/** Every message of some groups in one language, by its native name. */
type Translate = (language: string, groups: string[]) => Record<string, { text: string; isFormat: boolean }>;

// Only a prebuild loads Babel and Lingui's tools. Every other Expo command runs this file too.
const load = createRequire(__filename);

/** Lingui's macro gives each message the id that it has in the catalogs. */
function readGroups(file: string): Groups {
  const { transformFileSync } = load('@babel/core') as typeof Babel;
  const macro = [load.resolve('@lingui/babel-plugin-lingui-macro'), { stripMessageField: false }];
  const plugins = [macro, load.resolve('@babel/plugin-transform-modules-commonjs')];
  const presets = [load.resolve('@babel/preset-typescript')];
  const exports: Groups = {};
  runInNewContext(transformFileSync(file, { configFile: false, plugins, presets })?.code ?? '', { exports });
  return exports;
}

/** A message that is not translated yet stays English. One that cannot be read fails the prebuild. */
async function readTranslations({ messages, catalogs }: Paths, languages: string[]): Promise<Translate> {
  const { createCompiledCatalog, getFormat } = load('@lingui/cli/api') as typeof LinguiCli;
  const { setupI18n } = load('@lingui/core') as typeof Lingui;
  const groups = readGroups(messages);
  const po = await getFormat('po', {}, ENGLISH);
  const all = await Promise.all(languages.map((code) => po.read(join(catalogs, `${code}.po`), code)));

  function translate(locale: string, { id, message = '', values }: Lingui.MessageDescriptor) {
    const written = all[languages.indexOf(locale)]?.[id]?.translation || message;
    // A message with a blank goes through the platform's formatter, to which a percent sign is special.
    const pattern = values ? written.replaceAll('%', '%%') : written;
    const { source, errors } = createCompiledCatalog(locale, { [id]: pattern }, { namespace: 'json' });
    if (errors.length > 0) throw new Error(`${locale}.po has a translation that cannot be read: ${written}`);
    const compiled = (JSON.parse(source) as { messages: Lingui.Messages }).messages;
    const text = setupI18n({ locale, messages: { [locale]: compiled } })._(id, values);
    return { text, isFormat: values !== undefined };
  }

  return (language, names) =>
    Object.fromEntries(
      names.flatMap((name) => {
        const group = groups[name];
        if (!group) throw new Error(`${messages} does not export ${name}.`);
        return Object.entries(group).map(([key, message]) => [key, translate(language, message)]);
      }),
    );
}

interface Words {
  /** English is the first. */
  languages: string[];
  translator(): Promise<Translate>;
}

const mapValues = <From, To>(record: Record<string, From>, to: (value: From, key: string) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, to(value, key)]));

/** Expo's writer escapes quotes, line breaks and "@", but not these. */
const forAndroid = (text: string) => text.replace(/\\|^\?/g, '\\$&');

const withAndroidWords: ConfigPlugin<Words> = (config, { languages, translator }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const translate = await translator();
      for (const [folder, groups] of Object.entries(ANDROID_FOLDERS)) {
        for (const language of languages) {
          // By `words_language` native code writes a weekday in the language of the words around it.
          const words = {
            ...translate(language, groups),
            words_language: { text: language, isFormat: false },
          };
          const string = Object.entries(words).map(([name, { text, isFormat }]) => ({
            $: { name, formatted: String(isFormat) },
            _: forAndroid(text),
          }));
          // English has a folder of its own too, or a phone set to English and then German would get German.
          for (const values of [`values-${language}`, ...(language === ENGLISH ? ['values'] : [])]) {
            const path = join(mod.modRequest.platformProjectRoot, folder, values, 'words.xml');
            await XML.writeXMLAsync({ path, xml: { resources: { string: structuredClone(string) } } });
          }
        }
      }
      return mod;
    },
  ]);

/** Expo's writer puts a value between quotes as it is. */
const forStringsFile = (text: string) => text.replace(/["\\]/g, '\\$&').replaceAll('\n', '\\n');

const withIphoneWords: ConfigPlugin<Words> = (config, { languages, translator }) => {
  const withPurposes = withInfoPlist(config, async (mod) => {
    const purposes = (await translator())(ENGLISH, ['iphonePurposes']);
    Object.assign(
      mod.modResults,
      mapValues(purposes, ({ text }) => text),
    );
    return mod;
  });
  return withXcodeProject(withPurposes, async (mod) => {
    const translate = await translator();
    const tablesOf = (language: string) => {
      const table = (group: string) =>
        mapValues(translate(language, [group]), ({ text }) => forStringsFile(text));
      return { ios: { ...table('iphonePurposes'), 'Localizable.strings': table('iphoneAlarm') } };
    };
    const locales = Object.fromEntries(languages.map((language) => [language, tablesOf(language)]));
    const { projectRoot } = mod.modRequest;
    mod.modResults = await IOSConfig.Locales.setLocalesAsync(
      { locales },
      { projectRoot, project: mod.modResults },
    );
    return mod;
  });
};

/** Xcode builds whatever is in a target's folder, so a string catalog there needs no entry in the project. */
const withAppleTargetWords: ConfigPlugin<Words> = (config, { languages, translator }) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const translate = await translator();
      for (const [folder, groups] of Object.entries(APPLE_TARGETS)) {
        const tables = Object.fromEntries(
          languages.map((language) => [language, translate(language, groups)]),
        );
        const strings = mapValues(translate(ENGLISH, groups), (_, key) => ({
          extractionState: 'manual',
          localizations: mapValues(tables, (table) => ({
            stringUnit: { state: 'translated', value: table[key]?.text },
          })),
        }));
        const catalog = JSON.stringify({ sourceLanguage: ENGLISH, strings, version: '1.0' }, null, 2);
        writeFileSync(join(mod.modRequest.projectRoot, folder, 'Localizable.xcstrings'), catalog);
      }
      return mod;
    },
  ]);

/** What each system offers as this app's language. The library adds its line again at every prebuild. */
const withLanguageLists: ConfigPlugin<Words> = (config, { languages }) =>
  withAppBuildGradle(withPlugins(config, [['expo-localization', { supportedLocales: languages }]]), (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(/ {4}resourceConfigurations \+= .*\n {4}/, '');
    return mod;
  });

/** Writes the app's own messages into each native project, in every language that has a catalog. */
const withNativeWords: ConfigPlugin<Paths> = (config, given) => {
  const root: string = config._internal?.projectRoot;
  const paths = { messages: join(root, given.messages), catalogs: join(root, given.catalogs) };
  const found = readdirSync(paths.catalogs).filter((name) => name.endsWith('.po'));
  const languages = [...new Set([ENGLISH, ...found.map((name) => basename(name, '.po')).sort()])];
  let translating: Promise<Translate> | undefined;
  const words = { languages, translator: () => (translating ??= readTranslations(paths, languages)) };
  return [withAndroidWords, withIphoneWords, withAppleTargetWords, withLanguageLists].reduce(
    (next, plugin) => plugin(next, words),
    config,
  );
};

export default withNativeWords;
