import { fingerprintOf } from './fingerprint';

test.each(['', 'a', 'ab', 'abc', 'بيت', '🏠'])(
  'every change of one or two digits changes both halves of the fingerprint, after the label "%s"',
  (label) => {
    const texts = new Set();
    for (let one = 0; one < 24; one++) {
      for (let other = 0; other < 24; other++) {
        for (const digit of '129') {
          const digits = Array.from({ length: 24 }, (_, at) => (at === one ? digit : at === other ? 1 : 0));
          texts.add(label + digits.join(''));
        }
      }
    }
    const halves = [...texts].flatMap((text) => fingerprintOf(text).split('.'));
    expect(new Set(halves).size).toBe(2 * texts.size);
  },
);
