import { Note } from '../../components';
import { NEVER_SLEEPING, putsAppsToSleep } from './whatSilences';

export const SleepingAppsNote = () => (putsAppsToSleep() ? <Note>{NEVER_SLEEPING}</Note> : null);
