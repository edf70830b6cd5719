// Which language the app speaks. A catalog is evaluated only when its language is chosen.
import { i18n, type Messages } from '@lingui/core';
import moment from 'moment';

import { stretched } from './stretched';

/* eslint-disable @typescript-eslint/no-require-imports */
const LOADERS = {
  en: () => require('./catalogs/en.packed.json') as string,
  de: () => (require('moment/locale/de'), require('./catalogs/de.packed.json') as string),
  fr: () => (require('moment/locale/fr'), require('./catalogs/fr.packed.json') as string),
  es: () => (require('moment/locale/es'), require('./catalogs/es.packed.json') as string),
  nl: () => (require('moment/locale/nl'), require('./catalogs/nl.packed.json') as string),
  sv: () => (require('moment/locale/sv'), require('./catalogs/sv.packed.json') as string),
};

export type Language = keyof typeof LOADERS;

/** Android's tag for its pseudo-language: English, half as long again, for trying layouts. */
const STRETCHED = 'en-XA';

const isLanguage = (code: string): code is Language => Object.hasOwn(LOADERS, code);

/** The first of the user's languages that the app has, whatever its region: "de-CH" is German. */
export const languageFor = (tags: string[]): Language =>
  tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0] ?? '').find(isLanguage) ?? 'en';

/** Makes messages and dates follow these language tags, most wanted first. */
export function speak(tags: string[]): Language {
  const language = languageFor(tags);
  const locale = tags[0] === STRETCHED ? STRETCHED : language;
  if (i18n.locale === locale) return language;
  const { messages } = JSON.parse(LOADERS[language]()) as { messages: Messages };
  i18n.loadAndActivate({ locale, messages: locale === STRETCHED ? stretched(messages) : messages });
  moment.locale(language);
  return language;
}
