import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Plan } from '../utils/planning/types';

export type Routes = {
  Home: undefined;
  /** The ringing card, over a screen that is not Home. */
  Ring: undefined;
  /** The morning as it was when the sheet opened. */
  Override: Pick<Plan, 'date' | 'contextId' | 'wakeMinutes'>;
  Contexts: undefined;
  ContextEditor: { id?: string };
  Rules: undefined;
  RuleEditor: { id?: string };
  History: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<'Home'>['navigation'];
