// The port and expo-notifications' JavaScript, over native halves that keep state.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const phone = { waiting: new Map(), shown: new Set(), channels: new Map() };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// On an iPhone the library remarks that there are no channels.
jest.spyOn(console, 'debug').mockImplementation();

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void phone.waiting.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => void phone.waiting.delete(identifier),
    // Android hands the data back as text.
    getAllScheduledNotificationsAsync: async () =>
      [...phone.waiting.values()].map(({ content: { data, ...content }, ...request }) => ({
        ...request,
        content: { ...content, ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }) },
      })),
  },
  ExpoNotificationPresenter: { dismissNotificationAsync: async (id) => void phone.shown.delete(id) },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  },
  ExpoNotificationChannelGroupManager: {},
});

const { unreadNotice } = jest.requireActual('./unreadNotice');
const NOTICE = {
  title: 'Unread',
  body: 'Open the app',
  minutes: 21 * 60 + 30,
  memo: '{"family":1799956800000}',
};

beforeEach(() => phone.waiting.clear());

test.each([
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])('one weekly notification with sound waits for %s at 21:30', async (_, weekday, fromSunday) => {
  await unreadNotice.schedule({ ...NOTICE, weekday: 3 });
  await unreadNotice.schedule({ ...NOTICE, weekday });
  expect([...phone.waiting.values()]).toMatchObject([
    {
      content: { title: 'Unread', sound: true },
      trigger: { type: 'weekly', weekday: fromSunday, hour: 21, minute: 30, channelId: 'calendars' },
    },
  ]);
  const silenced = [...phone.channels.values()].map((channel) => 'sound' in channel);
  expect(silenced).toEqual(isAndroid ? [false] : []);
});

test('its memo is kept until it is cancelled, and dismissing leaves it waiting', async () => {
  phone.waiting.set('other', { identifier: 'other', content: { data: { memo: 'not ours' } } });
  await unreadNotice.schedule({ ...NOTICE, weekday: 4 });
  phone.shown.add([...phone.waiting.keys()][1]);
  await unreadNotice.dismiss();
  expect([await unreadNotice.memo(), phone.shown.size]).toEqual([NOTICE.memo, 0]);
  await unreadNotice.cancel();
  expect([await unreadNotice.memo(), [...phone.waiting.keys()]]).toEqual([null, ['other']]);
});
