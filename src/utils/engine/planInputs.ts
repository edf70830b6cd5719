import type { PlanInputs } from '../planning/types';
import type { StoredDecision } from '../storage/schema';
import type { Records } from '../storage/stored';
import { clockGaps } from './clockGaps';
import type { PhoneStatus } from './phoneStatus';

export const planInputs = (
  records: Records,
  decisions: StoredDecision[],
  phone: PhoneStatus,
): PlanInputs => ({
  contexts: records.contexts,
  rules: records.rules,
  decisions,
  unanswered: records.settings.unanswered,
  clockGaps: clockGaps(phone),
  hour12: phone.hour12,
});
