import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Rows, Section, SectionRow, Stack } from '../../components';
import { useKindRule, useShifts } from '../../hooks/useDayKinds';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { ruleDetail } from '../../utils/format/rules';
import { KindRow } from '../kinds/KindRow';
import type { Navigation } from '../routes';
import { MarkRemark } from '../rules/RuleLines';

function RotaRow() {
  const navigation = useNavigation<Navigation>();
  const [rota, from] = [useKindRule('cycle'), useFirstMorning()];
  const dates = useSnapshot(({ hour12 }) => rota && ruleDetail(rota, hour12));
  const count = rota?.dayKindIds?.length ?? 0;
  const mark = rota?.enabled === false ? 'off' : (rota?.endDate ?? from) < from ? 'ended' : null;
  return (
    <SectionRow
      title={rota ? plural(count, { one: 'Rota of # day', other: 'Rota of # days' }) : t`Paint a rota`}
      detail={rota ? dates : t`For shifts that repeat`}
      leadingIcon="repeat"
      onPress={() => navigation.navigate('Rota')}
      testID="schedule-rota"
    >
      {mark && <MarkRemark mark={mark} />}
    </SectionRow>
  );
}

/** The shifts, and the ways to give them their mornings. */
export function Shifts() {
  const navigation = useNavigation<Navigation>();
  const [shifts, between] = [useShifts(), useKindRule('otherwise')];
  const add = {
    onPress: () => navigation.navigate('DayKind', { sort: 'shift' }),
    testID: 'schedule-add-shift',
  };
  if (shifts.length === 0) {
    return (
      <Rows>
        <SectionRow
          title={t`Add shifts`}
          detail={t`From a rota, a calendar, or day by day`}
          icon="plus"
          {...add}
        />
      </Rows>
    );
  }
  return (
    <Section title={t`Shifts`} action={{ label: t`Add`, 'aria-label': t`Add a shift`, icon: 'plus', ...add }}>
      <Stack $gap="s">
        <Rows>
          {shifts.map((shift) => (
            <KindRow key={shift.id} dayKind={shift} />
          ))}
        </Rows>
        <Rows>
          <RotaRow />
          <SectionRow
            title={t`Tap shifts onto the month`}
            leadingIcon="calendar"
            onPress={() => navigation.navigate('TapShifts')}
            testID="schedule-tap-shifts"
          />
          <SectionRow
            title={t`Days without a shift`}
            detail={shifts.find(({ id }) => id === between?.dayKindIds?.[0])?.name ?? t`As usual`}
            leadingIcon="moon"
            onPress={() => navigation.navigate('BetweenShifts')}
            testID="schedule-between-shifts"
          />
        </Rows>
      </Stack>
    </Section>
  );
}
