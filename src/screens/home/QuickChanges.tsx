import { t } from '@lingui/core/macro';

import { Button, Row } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import type { ChangeParts } from '../../utils/planning/changes';
import { formatTime } from '../../utils/planning/time';
import { NO_KIND } from '../../utils/planning/types';
import { BUTTON } from './buttonLook';

/** One tap out of a holiday or shift, or between the two times of an alarm that a calendar has moved at night. */
export function QuickChanges({ date, submit }: { date: string; submit: Submit }) {
  const isByKind = useSnapshot(
    ({ plans }) => plans[0]?.kind !== 'ask' && plans[0]?.reason.code === 'dayKind',
  );
  const moved = useSnapshot(({ plans: [plan], hour12 }) => {
    if (plan?.changedTo === undefined || plan.wakeMinutes === null) return null;
    const { wakeMinutes, changedTo } = plan;
    const newTime = changedTo === 'off' ? null : formatTime(changedTo, hour12);
    return { wakeMinutes, changedTo, oldTime: formatTime(wakeMinutes, hour12), newTime };
  });
  const change = (parts: Partial<ChangeParts>) => () => submit({ type: 'change', date, parts });

  if (!moved) {
    return (
      isByKind && (
        <Button
          {...BUTTON}
          label={t`Wake as usual`}
          onPress={change({ dayKindId: NO_KIND })}
          testID="home-as-usual"
        />
      )
    );
  }
  const { wakeMinutes, changedTo, oldTime, newTime } = moved;
  return (
    <Row $wrap>
      <Button
        {...BUTTON}
        label={t`Keep ${{ time: oldTime }}`}
        onPress={change({ wakeMinutes })}
        testID="home-keep-time"
      />
      {changedTo !== 'off' && newTime && (
        <Button
          {...BUTTON}
          label={t`Wake at ${{ time: newTime }}`}
          onPress={change({ wakeMinutes: changedTo })}
          testID="home-new-time"
        />
      )}
    </Row>
  );
}
