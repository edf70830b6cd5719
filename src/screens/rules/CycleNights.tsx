import { t } from '@lingui/core/macro';

import { useFirstMorning } from '../../hooks/useSnapshot';
import { isRealDate } from '../../utils/planning/days';
import { PlacePainter } from '../patterns/PlacePainter';
import type { FieldsProps } from './editorDraft';

const BLANK_FORTNIGHT = Array<null>(14).fill(null);

/** A cycle is painted on real dates, so its anchor is never asked for. */
export function CycleNights({ draft: { anchorDate, contextIds, startDate }, errors, change }: FieldsProps) {
  const first = useFirstMorning();
  const from = startDate && isRealDate(startDate) && startDate > first ? startDate : first;
  return (
    <PlacePainter
      painting={anchorDate ? { anchorDate, ids: contextIds } : { anchorDate: from, ids: BLANK_FORTNIGHT }}
      onChange={(painting) =>
        change({ anchorDate: painting.anchorDate, contextIds: painting.ids, startsNow: true })
      }
      from={from}
      error={errors.contextIds && t`Give every night a place.`}
      testID="rule"
      choiceID="rule-context"
    />
  );
}
