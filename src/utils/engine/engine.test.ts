import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { decide, onWeekdays } from '../testing/examples';
import { home, news, pending } from '../testing/glance';
import { setUpPhone } from '../testing/setUpPhone';

const MONDAY_NIGHT = '2027-02-08 22:00';
let folder;
let file;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'engine-'));
  file = join(folder, 'app.db');
});
afterEach(() => rmSync(folder, { recursive: true }));

function newerVersion(bytes) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32BE(99, 60);
  return copy;
}

describe.each([
  ['is not a database', 'unreadable', (bytes) => Buffer.alloc(bytes.length, 'x')],
  ['has damaged pages', 'unreadable', (bytes) => Buffer.from(bytes).fill(0xff, 4096)],
  ['was cut down to nothing', 'unreadable', () => Buffer.alloc(0)],
  ['is from a newer version', 'newerVersion', newerVersion],
])('a file that %s', (_what, problem, damage) => {
  async function damagedPhone() {
    const phone = await setUpPhone(MONDAY_NIGHT, { file });
    phone.kill();
    const sound = readFileSync(file);
    writeFileSync(file, damage(sound));
    await phone.open();
    return { phone, sound };
  }

  test('is an error, is left untouched, keeps the alarm, and opens on Retry once mended', async () => {
    const { phone, sound } = await damagedPhone();
    expect(phone.state).toMatchObject({ snapshot: null, failure: { problem, alarm: { status: 'armed' } } });
    expect(pending(phone)).toEqual(['2027-02-09T06:15Z']);
    expect(readFileSync(file).equals(damage(sound))).toBe(true);
    writeFileSync(file, sound);
    await phone.open();
    expect([phone.state.failure, home(phone)]).toEqual([null, '2027-02-09 06:15 B armed']);
  });

  test('still lets the alarm ring and be stopped', async () => {
    const { phone } = await damagedPhone();
    await phone.waitUntil('2027-02-09 06:15');
    expect(phone.state.failure.alarm.status).toBe('ringing');
    await phone.engine.stop();
    expect([phone.system.sounding, pending(phone)]).toEqual([null, ['2027-02-10T06:15Z']]);
  });
});

test('a save that fails is reported, and changes nothing', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT);
  phone.disk.raw.exec(
    `CREATE TRIGGER full BEFORE UPDATE ON app_state BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  expect((await phone.submit(decide('skip', '2027-02-09'))).errors.form).toContain('could not be saved');
  expect([home(phone), phone.state.snapshot.decisions]).toEqual(['2027-02-09 06:15 B armed', []]);
});

test('Stop does not wait for a stuck database', async () => {
  let stuck = false;
  const phone = await setUpPhone(MONDAY_NIGHT, {
    tamper: (device) => ({
      ...device,
      openDatabase: () => (stuck ? new Promise(() => {}) : device.openDatabase()),
    }),
  });
  phone.kill();
  await phone.waitUntil('2027-02-09 06:15');
  stuck = true;
  phone.engine.refresh();
  phone.engine.stop();
  expect(phone.system.sounding).toBeNull();
});

test('Delete all data leaves no record, notification or alarm', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { file, rules: [onWeekdays('B')] });
  await phone.submit({
    type: 'saveContext',
    context: { ...phone.state.snapshot.contexts[1], name: 'Secret' },
  });
  await phone.waitUntil('2027-02-10 06:15');
  const { snapshot } = await phone.engine.deleteAllData();
  expect(snapshot).toMatchObject({
    contexts: [],
    rules: [],
    morning: null,
    settings: { onboardingDone: false },
  });
  expect([phone.system.sounding, phone.shown, await phone.engine.history('9999')]).toEqual([null, null, []]);
  expect(readFileSync(file, 'latin1') + phone.system.ledgerFile).not.toContain('Secret');
  news(phone);
  await phone.waitUntil('2027-04-01 00:00');
  expect([pending(phone), news(phone)]).toEqual([[], []]);
});
