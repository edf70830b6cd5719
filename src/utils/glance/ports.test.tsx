// The phones' ports and their libraries' JavaScript, over native halves that keep state.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { speak } from '../language/languages';

const mockFiles = new Map();
const mockPhone = { now: null, alarm: null, reloads: 0, mayRead: false, drawn: null };
const mockWatch = { isPaired: true, hasApp: true, held: null };

jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...parts) {
      this.path = parts.map((part) => part.path ?? part).join('/');
    }
    create() {}
  }
  class File extends Directory {
    get exists() {
      return mockFiles.has(this.path);
    }
    write = (text) => mockFiles.set(this.path, text);
    textSync = () => mockFiles.get(this.path).toString();
    text = async () => this.textSync();
  }
  const appleSharedContainers = { 'group.other': 'other', 'group.app.waketimeplanner.glance': 'group' };
  return { Directory, File, Paths: { document: 'documents', appleSharedContainers } };
});
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

NativeModules.WatchConnectivity = {
  getIsPaired: async () => mockWatch.isPaired,
  getIsWatchAppInstalled: async () => mockWatch.hasApp,
  updateApplicationContext: (context) => void (mockWatch.hasApp && (mockWatch.held = context)),
  getApplicationContext: async () => mockWatch.held ?? {},
  addListener() {},
  removeListeners() {},
};
NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => (widgetName === 'Tomorrow' ? [{ widgetName, widgetId: 1 }] : []),
  drawWidgetById: ({ light }) => void (mockPhone.drawn = mockPhone.mayRead ? light : null),
};
Object.assign(globalThis.expo.modules, {
  ExtensionStorage: { reloadWidget: () => void (mockPhone.reloads += 1) },
  SystemAlarm: { state: async () => mockPhone },
  Watch: {
    send: async (message, sentAt) => void (mockWatch.held = { message, sentAt }),
    lastDelivery: async () => mockWatch.held,
    showWidgetToLaunchers: async () => void (mockPhone.mayRead = true),
  },
});

const { registerWidget, watch, WIDGET_LINK } = jest.requireActual('../../../plugins/watch');
const MESSAGE = "glance 1 2027-02-08 Asia/Tokyo 540 0\n2027-02-09 alarm 375 Dad's\n2027-02-10 off 420\nend";
const settle = () => new Promise((resolve) => setTimeout(resolve));

test('what was sent can be read back', async () => {
  expect(await watch.lastDelivery()).toBeNull();
  await watch.send({ message: MESSAGE, sentAt: 5 });
  expect([mockWatch.held, await watch.lastDelivery()]).toEqual(
    Array(2).fill({ message: MESSAGE, sentAt: 5 }),
  );
});

if (Platform.OS === 'ios') {
  test('a send that the session drops in silence is a failure', async () => {
    mockWatch.hasApp = false;
    await expect(watch.send({ message: 'another', sentAt: 6 })).rejects.toThrow('refused');
  });

  test('pairing follows the session, which tells of changes', async () => {
    const seen = [];
    watch.onPairingChange(async () => seen.push(await watch.pairing()));
    for (const [event, isPaired, hasApp] of [
      ['WatchPairStatusChanged', false, false],
      ['WatchPairStatusChanged', true, false],
      ['WatchInstallStatusChanged', true, true],
    ]) {
      Object.assign(mockWatch, { isPaired, hasApp });
      DeviceEventEmitter.emit(event, {});
      await settle();
    }
    expect(seen).toEqual(['unpaired', 'noApp', 'paired']);
  });

  test("the widgets' file is in the App Group, and they reload only for a change", async () => {
    await watch.updateWidgets(MESSAGE);
    await watch.updateWidgets(MESSAGE);
    expect([[...mockFiles], mockPhone.reloads]).toEqual([[['group/Library/Caches/glance.txt', MESSAGE]], 1]);
  });
} else {
  const texts = ({ props, children }) => [props.text ?? [], ...children.map(texts)].flat();
  const inTokyo = (time) => ({
    epochMs: Date.parse(`${time}+09:00`),
    zone: 'Asia/Tokyo',
    offsetMinutes: 540,
  });
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerWidget(jest.requireActual('./faceWords').widgetLanguage);
  const [[, taskProvider]] = register.mock.calls;

  async function redrawAt(time) {
    mockPhone.now = time && inTokyo(time);
    await taskProvider()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Tomorrow', widgetId: 1 });
    return texts(mockPhone.drawn);
  }

  test('a widget added before the app has run asks for the phone', async () => {
    expect(await redrawAt('2027-02-08T22:00')).toEqual(['Open phone to confirm']);
  });

  test("a new message is drawn at once by the phone's clock, and a tap opens Home", async () => {
    mockPhone.alarm = { date: '2027-02-09', minutes: 375 };
    await watch.updateWidgets(MESSAGE);
    await settle();
    expect(texts(mockPhone.drawn)).toEqual(['Tue 9 Feb', '6:15 AM', "Dad's"]);
    expect(mockPhone.drawn.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: WIDGET_LINK },
      accessibilityLabel: "Tue 9 Feb, 6:15 AM, Dad's",
    });
  });

  test('without the app, it moves on, and notices a lost alarm', async () => {
    mockPhone.alarm = null;
    expect(await redrawAt('2027-02-09T06:00')).toEqual(['Open phone to confirm']);
    expect(await redrawAt('2027-02-09T06:30')).toEqual(['Wed 10 Feb', 'No alarm']);
  });

  test("the date is in the app's language, and the words are the message's", async () => {
    const words = 'Heute|Morgen|Kein Wecker|Aus|Schlummert|Pause|Am Handy prüfen|Prüfen|Mo|Di|Mi|Do|Fr|Sa|So';
    speak(['de']);
    await watch.updateWidgets(MESSAGE.replace('glance 1', 'glance 2').replace('\n', `\n${words}\n`));
    expect(await redrawAt('2027-02-09T06:30')).toEqual(['Mi. 10. Feb.', 'Kein Wecker']);
    speak(['en']);
  });
}
