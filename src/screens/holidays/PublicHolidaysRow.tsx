import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Remark, SectionRow } from '../../components';
import { useHolidayChoice, useHolidayKind, useRegion } from '../../hooks/usePublicHolidays';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { outlastsTable, regionUnknownWords, tableEndsWords } from '../../utils/format/holidays';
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
  const [count, total] = [ticked?.length ?? 0, region?.holidays.length ?? 0];
  const share = t({ message: `${count} of ${total}`, comment: 'How many are chosen' });
  const chosen = region && `${region.name}, ${share} · ${wake ?? ''}`;
  const caution = choice && (region ? outlastsTable(from) && tableEndsWords() : regionUnknownWords());
  return (
    <SectionRow
      title={t`Public holidays`}
      detail={choice ? (chosen ?? undefined) : t`Sleep in on the ones you have off`}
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
