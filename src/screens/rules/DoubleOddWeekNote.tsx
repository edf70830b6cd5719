import { t } from '@lingui/core/macro';

import { Remark } from '../../components';
import { fullDate } from '../../utils/format/dates';
import { doubleOddWeek } from '../../utils/patterns';
import type { Rule } from '../../utils/planning/types';

export function DoubleOddWeekNote({ rules, from }: { rules: Rule[]; from: string }) {
  const rule = rules.find((each) => 'handoverWeekday' in each);
  const night = rule && doubleOddWeek(rule.handoverWeekday, from);
  const date = night && fullDate(night);
  return date ? (
    <Remark icon="info" tone="answer">
      {t`Week 53 and week 1 are both odd, so the stay from ${date} lasts two weeks.`}
    </Remark>
  ) : null;
}
