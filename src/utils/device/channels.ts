// Android's notification channels. A notification's sound is its channel's: the phone's own, unless that has none.
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

function channels() {
  const { LOW, DEFAULT, HIGH } = Notifications.AndroidImportance;
  return {
    quiet: { name: t`Plan updates`, importance: LOW },
    subscription: { name: t`Subscription`, importance: DEFAULT, sound: null },
    'early-events': { name: t`Early events`, importance: HIGH },
    calendars: { name: t`Calendars that are not being read`, importance: HIGH },
  };
}

export type ChannelId = keyof ReturnType<typeof channels>;

/** Makes the channel, or renames it. */
export const setChannel = (id: ChannelId) => Notifications.setNotificationChannelAsync(id, channels()[id]);

/** The phone's settings list a channel long after its last notification. */
async function renameChannels() {
  for (const { id } of await Notifications.getNotificationChannelsAsync())
    if (id in channels()) await setChannel(id as ChannelId);
}
i18n.on('change', () => void renameChannels().catch(console.warn));
