import { t } from '@lingui/core/macro';

import { Button, Rows, Scene, Village } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { daysBetween } from '../../utils/planning/days';
import { contextIdOf } from '../../utils/planning/plans';
import { TestRingButton } from '../help/TestRingButton';
import { PublicHolidaysRow } from '../holidays/PublicHolidaysRow';
import type { ScreenProps } from '../routes';
import { ArmedSummary } from './ArmedSummary';
import { ArmingNote } from './ArmingNote';

/** Says what is armed. An offer for a new user is one more child of `actions`, and opens its screen over this one. */
export function SetUpEndScreen({ navigation }: ScreenProps<'SetUpEnd'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const place = useSnapshot(({ alarm, morning, plans }) => {
    const plan = alarm && morning && plans[daysBetween(morning.date, alarm.date)];
    return plan ? contexts.find(({ id }) => id === contextIdOf(plan)) : undefined;
  });
  return (
    <Scene
      village={<Village houses={contexts.map(({ id, colour }) => ({ id, colour, lit: id === place?.id }))} />}
      actions={
        <>
          <TestRingButton label={t`Hear it now, in a test ring`} kind="outlined" testID="setup-test-ring" />
          <ArmingNote />
          <Rows>
            <PublicHolidaysRow testID="setup-holidays" />
          </Rows>
        </>
      }
      pinned={<Button label={t`Done`} onPress={() => navigation.popTo('Home')} testID="setup-skip" />}
    >
      <ArmedSummary place={place} />
    </Scene>
  );
}
