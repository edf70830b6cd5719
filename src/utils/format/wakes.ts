import { t } from '@lingui/core/macro';

import { formatTime } from '../planning/time';
import type { Wake } from '../planning/types';

export const formatWake = (wake: Wake, hour12 = false) =>
  wake === 'off' ? t`no alarm` : formatTime(wake, hour12);
