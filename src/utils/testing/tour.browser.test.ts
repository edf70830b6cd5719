import { accessFaults, layoutFaults, LONG_NAMES, SMALL_PHONE } from './inspect';
import { MONDAY_NIGHT, previewSuite } from './previewSuite';
import { take, TOUR } from './tour';

const visit = previewSuite();

describe.each([
  ['en-US', accessFaults],
  ['en-XA', layoutFaults],
  ['de-DE', layoutFaults],
  ['fr-FR', layoutFaults],
])('on the smallest phone, in %s', (locale, inspect) => {
  test.each(TOUR)(
    'the inspection finds no fault in $name',
    async (leg) => {
      const user = await visit(leg.startsAt, { ...SMALL_PHONE, ...leg.options, locale });
      const faults = [];
      await take(leg, user, LONG_NAMES, async (testID) => faults.push(...(await inspect(user, testID))));
      expect(faults).toEqual([]);
    },
    180_000,
  );
});

test.each([
  ['de-CH', 'Weiter'],
  ['hu', 'Continue'],
  ['en-XA', 'Continueöööö'],
])('a browser in %s is greeted with "%s"', async (locale, word) => {
  const user = await visit(MONDAY_NIGHT, { locale });
  expect(await user.text('onboarding-continue')).toBe(word);
});

test('the inspection notices a small control without a name', async () => {
  const user = await visit(MONDAY_NIGHT, SMALL_PHONE);
  await user.page.evaluate(() => document.body.prepend(document.createElement('button')));
  expect(await accessFaults(user, 'onboarding-continue')).toEqual([
    expect.stringContaining('too small'),
    expect.stringContaining('button-name'),
  ]);
});

test('the inspection notices words that are cut, broken or on top of others, but lets a long name be', async () => {
  const user = await visit(MONDAY_NIGHT, SMALL_PHONE);
  const oneLine = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
  await user.find('onboarding-continue').waitFor();
  await user.page.setContent(`<div data-testid="page" style="width: 60px; overflow-wrap: break-word">
    <p style="${oneLine}">Ends in an ellipsis</p>
    <p style="overflow: hidden; height: 1.2em">Has a second line</p>
    <p>Wiederherstellen</p>
    <p style="height: 0; margin: 0">Above</p><p style="margin: 0">Below</p>
    <p style="${oneLine}">${LONG_NAMES[0]}</p><p>${LONG_NAMES[1]}</p><p>Wraps as it should</p>
  </div>`);
  expect(await layoutFaults(user, 'page')).toEqual([
    'at page: cut short: Ends in an ellipsis',
    'at page: cut short: Has a second line',
    'at page: broken in "Wiederherstellen": Wiederherstellen',
    'at page: overlaps "Below": Above',
  ]);
});
