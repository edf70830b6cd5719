import { MorningGrid, Remark } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { useKeptPlan } from '../../hooks/useKeptPlan';
import { type Edit, usePreview } from '../../hooks/usePreview';
import { daysIntoWeek } from '../../utils/format/cells';
import { monthName } from '../../utils/format/dates';
import { ALARM_KEPT } from '../../utils/format/reasons';

interface Props extends Edit {
  from: string;
  weeks: number;
}

/** What these rules would make of the mornings from a date to the end of some weeks. */
export function MorningsPreview({ from, weeks, ...edit }: Props) {
  const preview = usePreview();
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('mornings', 'preview');
  const planned = preview.plans(from, weeks * 7 - daysIntoWeek(from, firstWeekday), edit);
  const kept = useKeptPlan(from, planned[0]);
  return (
    <>
      <MorningGrid
        title={`${monthName(from)} ${from.slice(0, 4)}`}
        from={from}
        plans={kept ? [kept, ...planned.slice(1)] : planned}
        firstWeekday={firstWeekday}
        look={look}
      />
      {kept && (
        <Remark icon="info" tone="answer">
          {ALARM_KEPT}
        </Remark>
      )}
    </>
  );
}
