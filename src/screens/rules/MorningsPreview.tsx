import { MorningGrid, Remark, Text, WeekRow } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { useKeptPlan } from '../../hooks/useKeptPlan';
import { type Edit, usePreview } from '../../hooks/usePreview';
import { daysIntoWeek } from '../../utils/format/cells';
import { capitalise, dateSpan, monthName } from '../../utils/format/dates';
import { alarmKept } from '../../utils/format/reasons';
import { addDays } from '../../utils/planning/days';

interface Props extends Edit {
  from: string;
  /** Calendar weeks. Without it, a strip of seven mornings. */
  weeks?: number;
  /** Leaves out the line that says which dates they are. */
  untitled?: boolean;
  onPress?: (date: string) => void;
}

/** What these rules would make of the mornings from a date to the end of some weeks. */
export function MorningsPreview({ from, weeks, untitled, onPress, ...edit }: Props) {
  const preview = usePreview();
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('preview', onPress);
  const planned = preview.plans(from, (weeks ? weeks * 7 - daysIntoWeek(from, firstWeekday) : 7) + 1, edit);
  const kept = useKeptPlan(from, planned[0]);
  const [plans, after] = [(kept ? [kept, ...planned.slice(1)] : planned).slice(0, -1), planned.at(-1)];
  return (
    <>
      {weeks ? (
        <MorningGrid
          title={untitled ? undefined : `${capitalise(monthName(from))} ${from.slice(0, 4)}`}
          from={from}
          plans={plans}
          after={after}
          firstWeekday={firstWeekday}
          look={look}
        />
      ) : (
        <>
          {!untitled && (
            <Text preset="caption" tone="soft">
              {dateSpan(from, addDays(from, 6))}
            </Text>
          )}
          <WeekRow week={{ start: from, mornings: plans, after }} look={{ ...look, isStrip: true }} />
        </>
      )}
      {kept && (
        <Remark icon="info" tone="answer">
          {alarmKept()}
        </Remark>
      )}
    </>
  );
}
