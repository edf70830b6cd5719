import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useTheme } from 'styled-components/native';

import { useWidgetTap } from '../hooks/useWatch';
import { fixedColours } from '../utils/theme/theme';
import { BackupScreen } from './backup/BackupScreen';
import { CalendarsScreen } from './calendars/CalendarsScreen';
import { ChangeSheet } from './change/ChangeSheet';
import { ContextEditorScreen } from './contexts/ContextEditorScreen';
import { ContextsScreen } from './contexts/ContextsScreen';
import { AlarmLogScreen } from './help/AlarmLogScreen';
import { HelpScreen } from './help/HelpScreen';
import { TestRingScreen } from './help/TestRingScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { HolidaysScreen } from './holidays/HolidaysScreen';
import { HomeScreen } from './home/HomeScreen';
import { BetweenShiftsScreen } from './kinds/BetweenShiftsScreen';
import { DayKindScreen } from './kinds/DayKindScreen';
import { HolidayDatesScreen } from './kinds/HolidayDatesScreen';
import { RotaScreen } from './kinds/RotaScreen';
import { TapShiftsScreen } from './kinds/TapShiftsScreen';
import { MonthScreen } from './month/MonthScreen';
import { SetUpEndScreen } from './onboarding/SetUpEndScreen';
import { NewPatternScreen } from './patterns/NewPatternScreen';
import { PatternsScreen } from './patterns/PatternsScreen';
import { SavedPatternScreen } from './patterns/SavedPatternScreen';
import type { Routes } from './routes';
import { RuleEditorScreen } from './rules/RuleEditorScreen';
import { RulesScreen } from './rules/RulesScreen';
import { RuleTypeScreen } from './rules/RuleTypeScreen';
import { ScheduleScreen } from './schedule/ScheduleScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { PaywallScreen } from './subscription/PaywallScreen';
import { WatchScreen } from './watch/WatchScreen';

const Stack = createNativeStackNavigator<Routes>();
const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: fixedColours.base } };
const CONTEXTS_OVER_HOME = { routes: [{ name: 'Home' }, { name: 'Contexts' }] };

export function Navigator({ startAtContexts }: { startAtContexts: boolean }) {
  const navigation = useNavigationContainerRef<Routes>();
  const { reduceMotion } = useTheme();

  useWidgetTap(useCallback(() => navigation.dispatch(StackActions.popTo('Home')), [navigation]));

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={startAtContexts ? CONTEXTS_OVER_HOME : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: reduceMotion ? 'none' : 'default' }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Contexts" component={ContextsScreen} />
        <Stack.Screen name="ContextEditor" component={ContextEditorScreen} />
        <Stack.Screen name="Month" component={MonthScreen} />
        <Stack.Screen name="Patterns" component={PatternsScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
        <Stack.Screen name="NewPattern" component={NewPatternScreen} />
        <Stack.Screen name="SavedPattern" component={SavedPatternScreen} />
        <Stack.Screen name="SetUpEnd" component={SetUpEndScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="RuleType" component={RuleTypeScreen} />
        <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
        <Stack.Screen name="BetweenShifts" component={BetweenShiftsScreen} />
        <Stack.Screen name="DayKind" component={DayKindScreen} />
        <Stack.Screen name="HolidayDates" component={HolidayDatesScreen} />
        <Stack.Screen name="Rota" component={RotaScreen} />
        <Stack.Screen name="TapShifts" component={TapShiftsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="TestRing" component={TestRingScreen} />
        <Stack.Screen name="AlarmLog" component={AlarmLogScreen} />
        <Stack.Screen name="Calendars" component={CalendarsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen
          name="Change"
          component={ChangeSheet}
          options={{ presentation: 'transparentModal', animation: reduceMotion ? 'none' : 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
