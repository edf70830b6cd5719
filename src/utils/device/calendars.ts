import { configure, refresh } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';

import type { CalendarPorts } from '../calendars';
import { clock } from './clock';
import { earlyNotices } from './datedNotices';
import { googleCalendars } from './googleCalendars';
import { phoneCalendars } from './phoneCalendars';
import { unreadNotice } from './unreadNotice';

// Left to itself, netinfo would keep calling a host to learn whether the internet can be reached.
configure({ reachabilityShouldRun: () => false });

export const calendars: CalendarPorts = {
  providers: { device: phoneCalendars, google: googleCalendars },
  unreadNotice,
  earlyNotices,
  // What it last heard may be from before the app was suspended.
  isOnline: async () => (await refresh()).isConnected !== false,
  offsetsAround: clock.offsetsAround,
  randomId: randomUUID,
  patienceMs: 25_000,
};
