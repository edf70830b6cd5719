import { t } from '@lingui/core/macro';

import { Note } from '../../components';
import { NEVER_SLEEPING, putsAppsToSleep } from './whatSilences';

export const SleepingAppsNote = () => (putsAppsToSleep() ? <Note>{t(NEVER_SLEEPING)}</Note> : null);
