import type { Page } from 'playwright-core';

import type { Ledger } from '../../../plugins/system-alarm/testing';
import type { RuleType } from '../planning/types';

interface RuleFields {
  places?: string[];
  weekdays?: number[];
  anchor?: string;
  start?: string;
  end?: string;
}

/** Someone using the preview, through its screens alone. */
export class Visitor {
  readonly notifications: { title: string; body: string; silent: boolean }[] = [];
  /** Uncaught errors, console errors and requests to other hosts. */
  readonly faults: string[] = [];
  /** The test's own loopback servers, which the page may call and which may fail it. */
  readonly ownServers: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Listens in on notifications and sound, without standing in for either. */
  async watch() {
    const { page } = this;
    const isOwn = (url: string) => this.ownServers.some((server) => url.startsWith(server));
    page.on('pageerror', (error) => this.faults.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && (isOwn(message.location().url) || this.faults.push(message.text())),
    );
    page.on(
      'request',
      (request) =>
        request.url().includes(this.url) || isOwn(request.url()) || this.faults.push(request.url()),
    );
    await page.exposeFunction('notified', (notice: Visitor['notifications'][0]) =>
      this.notifications.push(notice),
    );
    await page.addInitScript(`
      window.onScreen = new Map();
      window.Notification = class extends Notification {
        constructor(title, options) {
          super(title, options);
          onScreen.set(options.tag, title);
          notified({ title, body: options.body, silent: options.silent });
        }
        close() { super.close(); onScreen.delete(this.tag); }
      };
      window.playing = new Set();
      window.AudioBufferSourceNode = class extends AudioBufferSourceNode {
        start() { super.start(); playing.add(this); }
        stop() { super.stop(); playing.delete(this); }
      };`);
    await page.goto(this.url);
  }

  find = (testID: string | RegExp) => this.page.getByTestId(testID);
  text = (testID: string) => this.find(testID).innerText();
  press = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true }).click();

  async tap(...testIDs: string[]) {
    for (const testID of testIDs) await this.find(testID).filter({ visible: true }).click();
  }

  /** Waits for the words, anywhere on screen or in one element. */
  sees = (words: string | RegExp, testID?: string) =>
    (testID ? this.find(testID).filter({ hasText: words }) : this.page.getByText(words))
      .filter({ visible: true })
      .first()
      .waitFor();

  hears = (sound: boolean) =>
    this.page.waitForFunction(
      `${sound} === [...playing].some((source) => source.context.state === 'running' &&
        source.buffer.getChannelData(0).some((sample) => sample > 0.2))`,
    );

  /** Waits until these are the titles of the notifications that are open. */
  hasOnScreen = (titles: string[]) =>
    this.page.waitForFunction(
      `[...onScreen.values()].sort().join() === ${JSON.stringify([...titles].sort().join())}`,
    );

  /** What a screen reader says of a morning in the strip or the month. */
  morning = async (date: string) =>
    (await this.find(`day-${date}`).getAttribute('aria-label'))?.split(' · ')[0];

  /** The places of the mornings in a grid, by their first letters. A question is "?", and no place "–". */
  async placesIn(testID: RegExp) {
    const names = await this.find(testID)
      .filter({ visible: true })
      .evaluateAll((cells) => cells.map((cell) => cell.getAttribute('aria-label') ?? ''));
    const letterOf = (name: string) =>
      name.includes('will ask')
        ? '?'
        : (/, (?!no alarm|\d+:)(.)/.exec(name.split(/, changed| · /)[0]!)?.[1] ?? '–');
    return names.map(letterOf).join('');
  }

  previewed = () => this.placesIn(/^preview-\d/);

  /** Lets time pass as for a laptop that slept: each timer that is due fires once. */
  async waitUntil(time: string) {
    await this.page.clock.fastForward(Date.parse(time) - (await this.page.evaluate<number>('Date.now()')));
  }

  /** What the browser's alarm module holds. */
  async systemAlarm() {
    const stored = await this.page.evaluate<string | null>('localStorage.getItem("system-alarm.ledger")');
    const armed = stored ? (JSON.parse(stored) as Ledger).armed : null;
    return armed && new Date(armed.at).toISOString().replace(':00.000', '');
  }

  /** Closes the app, replaces its database file, and opens it again. */
  async overwriteDatabase(bytes: Buffer) {
    await this.page.goto(`${this.url}metadata.json`);
    await this.page.waitForTimeout(500);
    // The browser's SQLite keeps a 4096-byte header of its own in front of each file.
    await this.page.evaluate(`(async () => {
      const data = Uint8Array.from(atob('${bytes.toString('base64')}'), (byte) => byte.charCodeAt(0));
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        if ((await handle.getFile()).size <= 4096) continue;
        const file = await handle.createWritable({ keepExistingData: true });
        await file.truncate(4096);
        await file.write({ type: 'write', position: 4096, data });
        await file.close();
      }
    })()`);
    await this.page.goto(this.url);
  }

  async onboard() {
    for (const step of ['idea', 'alarms', 'notifications']) {
      await this.find(`onboarding-${step}`).waitFor();
      await this.tap('onboarding-continue');
    }
    await this.find('context-add').waitFor();
  }

  async addPlace(name: string, wake: string) {
    await this.tap('context-add');
    await this.find('context-name').fill(name);
    await this.find('context-wake').fill(wake);
    await this.tap('context-save');
    await this.find('context-save').waitFor({ state: 'detached' });
  }

  /** Gives Home's morning this time, where that cannot mean today. */
  async override(time: string) {
    await this.tap('home-override');
    await this.find('override-time').fill(time);
    await this.tap('override-save');
    await this.find('override-save').waitFor({ state: 'detached' });
  }

  /** From Home to the editor of a new break. */
  chooseBreak = (start: string, end: string) =>
    this.tap('home-month', 'month-break', `day-${start}`, `day-${end}`);

  async fillRule(type: RuleType, { places = [], weekdays = [], ...dates }: RuleFields) {
    await this.tap(`rule-type-${type}`, ...places.map((name) => `rule-context-${name}`));
    await this.tap(...weekdays.map((weekday) => `rule-weekday-${weekday}`));
    for (const [field, date] of Object.entries(dates)) await this.find(`rule-${field}`).fill(date);
  }

  async addRule(type: RuleType, fields: RuleFields) {
    await this.tap('rule-add');
    await this.fillRule(type, fields);
    await this.tap('rule-save');
    await this.find('rule-save').waitFor({ state: 'detached' });
  }

  /** Onboards, adds a place at 07:00 and one at 06:15, and ends on the choice of patterns. */
  async reachPatterns(first = 'A', second = 'B') {
    await this.onboard();
    await this.addPlace(first, '07:00');
    await this.addPlace(second, '06:15');
    await this.tap('contexts-done');
  }

  /** The same, with no pattern, and ends on Home. */
  async setUpPlaces(first = 'A', second = 'B') {
    await this.reachPatterns(first, second);
    await this.tap('pattern-skip', 'setup-skip');
  }

  /** The same, with Monday to Friday at the second place. */
  async setUpWeekdays(first = 'A', second = 'B') {
    await this.setUpPlaces(first, second);
    await this.tap('home-rules');
    await this.addRule('weekdays', { places: [second], weekdays: [1, 2, 3, 4, 5] });
    await this.tap('rules-done');
  }
}
