import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, DateField, ErrorText, MorningGrid, Sheet } from '../../components';
import type { Change } from '../../hooks/useChange';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { daysIntoWeek } from '../../utils/format/cells';
import { shortDate } from '../../utils/format/dates';
import { addDays, daysBetween } from '../../utils/planning/days';

const WEEKS = 3;

export function SwapForm({
  change,
  onBack,
  close,
}: {
  change: Change;
  onBack: () => void;
  close: () => void;
}) {
  const first = useFirstMorning();
  const firstWeekday = useFirstWeekday();
  const { date, errors, refuse, clearErrors } = change;
  const [other, setOther] = useState<string | null>(null);
  // From the week before this morning's, as far as that is still to come.
  const skipped = Math.max(0, daysBetween(first, date) - daysIntoWeek(date, firstWeekday) - 7);
  const from = addDays(first, skipped);
  const plans = useSnapshot((snapshot) =>
    snapshot.plans.slice(skipped, skipped + WEEKS * 7 - daysIntoWeek(from, firstWeekday)),
  );
  const after = useSnapshot((snapshot) => snapshot.plans[skipped + plans.length]);

  function choose(picked: string | null) {
    setOther(picked);
    clearErrors();
  }

  async function save() {
    if (!other) return refuse({ swap: t`Choose the morning to swap with.` });
    if (await change.swapWith(other)) close();
  }

  const look = useGridLook('swap', choose);
  return (
    <Sheet
      title={t`Swap ${{ date: shortDate(date) }}`}
      subtitle={t`The two mornings exchange places`}
      onClose={onBack}
      actions={
        <>
          <ErrorText message={errors.form ?? errors.time ?? errors.swap} />
          <Button
            label={other && !errors.swap ? t`Swap with ${{ date: shortDate(other) }}` : t`Swap`}
            onPress={save}
            testID="override-save"
          />
        </>
      }
    >
      <MorningGrid
        from={from}
        plans={plans}
        after={after}
        firstWeekday={firstWeekday}
        look={look}
        selected={other ?? date}
      />
      <DateField label={t`With the morning of`} date={other} onChange={choose} testID="swap-date" />
    </Sheet>
  );
}
