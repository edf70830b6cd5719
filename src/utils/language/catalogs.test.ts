// `npm run messages:check` finds a missing translation. This finds one whose blanks differ from the English.
import config from '../../../lingui.config';

const compiled = (language) => jest.requireActual(`./catalogs/${language}.json`).messages;

/** The names of a message's placeholders, the cases of its selects, and the blanks that the alarm module fills in. */
function blanksOf(parts) {
  const blanks = parts.flatMap((part) => {
    if (typeof part === 'string') return part.match(/[{}][a-z]*/g) ?? [];
    const [name, type, forms = {}] = part;
    const cases = Object.entries(forms).filter(([, inner]) => Array.isArray(inner));
    // Each case of a select is a sentence of its own. Languages differ in their plural forms.
    const within = ([form, inner]) =>
      blanksOf(inner).map((blank) => (type === 'select' ? `${form} ${blank}` : blank));
    const named =
      type === 'select'
        ? cases.map(([form]) => form)
        : cases.some(([form]) => form === 'other')
          ? ['other']
          : [];
    return [name, ...named, ...cases.flatMap(within)];
  });
  return [...new Set(blanks)].sort();
}

test.each(config.locales.filter((language) => language !== config.sourceLocale))(
  '%s has the blanks of the English',
  (language) => {
    const [english, own] = [compiled(config.sourceLocale), compiled(language)];
    const wrong = Object.keys(english).filter(
      (id) => blanksOf(english[id]).join() !== blanksOf(own[id]).join(),
    );
    expect(wrong.map((id) => JSON.stringify(own[id]))).toEqual([]);
  },
);

test('a renamed, lost or half-typed blank is noticed', () => {
  const english = ['Wake at ', ['time'], ' in {place}'];
  for (const wrong of [[['zeit'], ' {place}'], ['{place}'], [['time'], ' {ort}'], [['time'], ' {place']]) {
    expect(blanksOf(wrong)).not.toEqual(blanksOf(english));
  }
});
