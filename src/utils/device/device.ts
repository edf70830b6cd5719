// Hermes has no plural rules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { systemAlarm } from '../../../plugins/system-alarm';
import { watch } from '../../../plugins/watch';
import type { Device } from '../store/app';
import { backup } from './backup';
import { calendars } from './calendars';
import { clock } from './clock';
import { deleteDatabase, openDatabase } from './database';
import { notifier } from './notifier';
import { store } from './store';

export const device: Device = {
  alarm: systemAlarm,
  notifier,
  clock,
  openDatabase,
  deleteDatabase,
  calendars,
  store,
  backup,
  watch,
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  isInUse: () => AppState.currentState === 'active',
};
