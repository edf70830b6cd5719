import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { Chip, Chips, ConfirmDiscard, Page } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useShiftBands } from '../../hooks/useDayKinds';
import { useDraft } from '../../hooks/useDraft';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { noChange } from '../../utils/planning/changes';
import { MORNINGS_AHEAD } from '../../utils/planning/types';
import { MonthList } from '../month/MonthList';
import type { ScreenProps } from '../routes';
import { SaveFooter } from './SaveFooter';

/** Shifts that follow no rota, tapped onto the month one after another. Each is a change to its morning. */
export function TapShiftsScreen({ navigation }: ScreenProps<'TapShifts'>) {
  const [from, preview, shifts] = [useFirstMorning(), usePreview(), useShiftBands()];
  const saved = useSnapshot((snapshot) => snapshot.changes);
  const [brush, setBrush] = useState(shifts[0]?.id ?? null);
  const { draft, change, errors, finish, discarding } = useDraft(() => ({
    tapped: {} as Record<string, string | null>,
  }));
  // A morning that ends meanwhile is no longer in view, and could not be taken back.
  const tapped = useMemo(() => Object.entries(draft.tapped).filter(([date]) => date >= from), [draft, from]);
  const changes = useMemo(
    () => tapped.map(([date, dayKindId]) => ({ ...(saved[date]?.change ?? noChange(date)), dayKindId })),
    [tapped, saved],
  );
  const plans = useMemo(() => preview.plans(from, MORNINGS_AHEAD, { changes }), [preview, from, changes]);

  function tap(date: string) {
    haptics.choose();
    const before = saved[date]?.change.dayKindId ?? null;
    const { [date]: now = before, ...others } = draft.tapped;
    const next = now !== brush ? brush : before === brush ? null : before;
    change({ tapped: next === before ? others : { ...others, [date]: next } });
  }

  return (
    <Page
      title={t`Tap your shifts`}
      onBack={navigation.goBack}
      footer={
        <>
          <Chips label={t({ message: 'Shift', comment: 'Noun: a work shift' })} scrolls>
            {shifts.map(({ id, name, colour }) => (
              <Chip
                key={id}
                label={name}
                colour={colour}
                selected={id === brush}
                onPress={() => setBrush(id)}
                testID={`tap-brush-${name}`}
              />
            ))}
          </Chips>
          <SaveFooter
            edit={{ changes }}
            error={errors.form ?? errors.time}
            onSave={() => finish({ type: 'changeKinds', dayKindIds: Object.fromEntries(tapped) })}
            testID="tap-save"
          />
        </>
      }
    >
      <MonthList onPress={tap} withShifts={{ plans, shifts }} />
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
