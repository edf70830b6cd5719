import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { alarmWords } from './alarmWords';

test('the list brings every sentence that the iPhone’s module asks for by name', () => {
  const swift = readFileSync(
    join(__dirname, '../../../plugins/system-alarm/ios/logic/Contract.swift'),
    'utf8',
  );
  const [, cases] = swift.match(/enum WordName: String \{([^}]+)\}/);
  expect(Object.keys(alarmWords())).toEqual(expect.arrayContaining(cases.match(/\b(?!case\b)\w+/g)));
});
