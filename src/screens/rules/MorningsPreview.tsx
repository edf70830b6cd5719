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
  /** Leaves out the month's name. */
  untitled?: boolean;
}

/** What these rules would make of the mornings from a date to the end of some weeks. */
export function MorningsPreview({ from, weeks, untitled, ...edit }: Props) {
  const preview = usePreview();
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('preview');
  const planned = preview.plans(from, weeks * 7 - daysIntoWeek(from, firstWeekday) + 1, edit);
  const kept = useKeptPlan(from, planned[0]);
  return (
    <>
      <MorningGrid
        title={untitled ? undefined : `${monthName(from)} ${from.slice(0, 4)}`}
        from={from}
        plans={(kept ? [kept, ...planned.slice(1)] : planned).slice(0, -1)}
        after={planned.at(-1)}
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
