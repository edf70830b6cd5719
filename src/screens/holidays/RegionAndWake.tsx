import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Rows, SectionRow, Stack } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { FieldErrors } from '../../utils/format/faults';
import { kindWakesInBrief } from '../../utils/format/kindWakes';
import type { DayKind } from '../../utils/planning/types';
import { delaysNothing } from '../../utils/planning/wakes';
import { KindWakes } from '../kinds/KindWakes';

interface Props {
  regionName: string;
  dayKind: DayKind;
  errors: FieldErrors;
  onRegion: () => void;
  onWakes: (wakes: DayKind['wakes'], contextId: string) => void;
}

export function RegionAndWake({ regionName, dayKind, errors, onRegion, onWakes }: Props) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const [wasOpened, setWasOpened] = useState(delaysNothing(dayKind, contexts));
  const isOpen = wasOpened || contexts.some(({ id }) => errors[id]);
  return (
    <Stack $gap="s">
      <Rows>
        <SectionRow title={t`Region`} value={regionName} onPress={onRegion} testID="holidays-change-region" />
        <SectionRow
          title={t({ message: 'Wake', comment: 'Row title: when to wake on these days' })}
          value={isOpen ? undefined : kindWakesInBrief(dayKind, contexts, hour12)}
          icon={isOpen ? 'up' : 'down'}
          aria-expanded={isOpen}
          onPress={() => setWasOpened(!isOpen)}
          testID="holidays-wake"
        />
      </Rows>
      {isOpen && <KindWakes dayKind={dayKind} errors={errors} onChange={onWakes} />}
    </Stack>
  );
}
