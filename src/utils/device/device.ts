import { AppState } from 'react-native';

import { systemAlarm } from '../../../plugins/system-alarm';
import type { Device } from '../store/app';
import { clock } from './clock';
import { deleteDatabase, openDatabase } from './database';
import { notifier } from './notifier';

export const device: Device = {
  alarm: systemAlarm,
  notifier,
  clock,
  openDatabase,
  deleteDatabase,
  hasStore: false,
  isInUse: () => AppState.currentState === 'active',
};
