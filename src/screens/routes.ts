import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DayKindSort, Context, RuleType } from '../utils/planning/types';

export type Routes = {
  Home: undefined;
  /** The change sheet, for one morning. */
  Change: { date: string };
  /** With `adds`, it opens for choosing that thing's mornings: a break's, or with `dayKindId` a holiday's. */
  Month: { adds: 'break'; dayKindId?: string } | undefined;
  Contexts: undefined;
  ContextEditor: { id?: string };
  Schedule: undefined;
  Holidays: undefined;
  /** The choice of patterns, to hold `from` a morning. */
  Patterns: { from?: string; isSettingUp?: boolean } | undefined;
  NewPattern: { patternId: string; from?: string; isSettingUp?: boolean; calendarSourceId?: string };
  SetUpEnd: undefined;
  /** `id` is that of any of its rules. */
  SavedPattern: { id: string; calendarSourceId?: string };
  /** The ordered list. */
  Rules: undefined;
  RuleType: undefined;
  /** With a calendar, a new rule starts as a link to it. */
  RuleEditor: {
    id?: string;
    type?: RuleType;
    isBreak?: boolean;
    startDate?: string;
    endDate?: string;
    calendarSourceId?: string;
  };
  /** With a calendar, it starts linked to that one. */
  DayKind: { sort: DayKindSort; id?: string; calendarSourceId?: string };
  /** The saved dates with this `id`, or a new `span`. */
  HolidayDates: { dayKindId: string; id?: string; span?: { startDate: string; endDate: string } };
  Rota: undefined;
  TapShifts: undefined;
  BetweenShifts: undefined;
  History: undefined;
  Settings: undefined;
  Privacy: undefined;
  Help: undefined;
  /** Shows the latest test ring. Testing again uses this sound, or else the next alarm's. */
  TestRing: { ringStyle?: Pick<Context, 'sound' | 'vibratesFirst'> } | undefined;
  AlarmLog: undefined;
  Calendars: undefined;
  Backup: undefined;
  Watch: undefined;
  /** The locked feature that was asked for, to which a purchase returns. */
  Paywall: { wanted?: 'calendars' | 'watch' | 'wholeHistory' | 'backgroundArming' };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<'Home'>['navigation'];
