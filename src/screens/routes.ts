import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  /** The ringing card, over a screen that is not Home. */
  Ring: undefined;
  /** The change sheet, for one morning. */
  Change: { date: string };
  Month: undefined;
  Contexts: undefined;
  ContextEditor: { id?: string };
  Patterns: undefined;
  Rules: undefined;
  RuleEditor: { id?: string; isBreak?: boolean };
  History: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<'Home'>['navigation'];
