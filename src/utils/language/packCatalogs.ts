// Run after `lingui compile`. Hermes stores a string with one accent at two bytes a letter, so each catalog
// becomes one string of ASCII. That keeps about 0.1 MB out of the phone bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, 'catalogs');

const escaped = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

for (const name of readdirSync(FOLDER).filter((each) => each.endsWith('.po'))) {
  const path = (ending: string) => join(FOLDER, name.replace(/po$/, ending));
  const ascii = readFileSync(path('json'), 'utf8').replace(/[^ -~]/g, escaped);
  writeFileSync(path('packed.json'), JSON.stringify(ascii));
}
