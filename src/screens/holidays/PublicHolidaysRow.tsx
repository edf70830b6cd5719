import { useNavigation } from '@react-navigation/native';

import { Remark, SectionRow } from '../../components';
import { useHolidayChoice, useHolidayKind, useRegion } from '../../hooks/usePublicHolidays';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { outlastsTable, REGION_UNKNOWN, TABLE_ENDS } from '../../utils/format/holidays';
import { kindWakesInBrief } from '../../utils/format/kindWakes';
import { dayNumber } from '../../utils/planning/days';
import type { Navigation } from '../routes';

/** A row of `Rows` that offers public holidays, or says which are chosen. */
export function PublicHolidaysRow({ testID }: { testID: string }) {
  const navigation = useNavigation<Navigation>();
  const [choice, dayKind] = [useHolidayChoice(), useHolidayKind()];
  const region = useRegion(choice?.region ?? null);
  const from = dayNumber(useFirstMorning());
  const wake = useSnapshot(({ contexts, hour12 }) => dayKind && kindWakesInBrief(dayKind, contexts, hour12));
  const ticked = region?.holidays.filter(({ key }) => choice?.keys.includes(key));
  const chosen =
    region && [`${region.name}, ${ticked?.length} of ${region.holidays.length}`, wake].join(' · ');
  const caution = choice && (region ? outlastsTable(from) && TABLE_ENDS : REGION_UNKNOWN);
  return (
    <SectionRow
      title="Public holidays"
      detail={choice ? (chosen ?? undefined) : 'Sleep in on the ones you have off'}
      onPress={() => navigation.navigate('Holidays')}
      testID={testID}
    >
      {caution && (
        <Remark icon="warning" tone="answer">
          {caution}
        </Remark>
      )}
    </SectionRow>
  );
}
