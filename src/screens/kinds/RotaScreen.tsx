import { t } from '@lingui/core/macro';

import { ConfirmDiscard, CyclePainter, Form, Page, Toggle } from '../../components';
import { useKindRule, useShiftBands } from '../../hooks/useDayKinds';
import { useDraft } from '../../hooks/useDraft';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot, useSnapshotOnce } from '../../hooks/useSnapshot';
import { givesPlace } from '../../utils/planning/kindRules';
import type { Rule, RuleDraft } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';
import { StartAndEnd } from '../rules/RuleDates';
import { DeleteButton } from './DeleteButton';
import { blankKindRule } from './kindDraft';
import { SaveFooter } from './SaveFooter';
import { useRulesOnceSaved, useRulesWithout } from './useRulesOnceSaved';

const words = () => ({
  length: t`How many days until it repeats?`,
  fill: t({ message: 'Fill the empty days with', comment: 'Heading over the shifts' }),
  paint: t({ message: 'Paint with', comment: 'Heading over the places or shifts to tap onto days' }),
  hint: t`Choose a shift, then tap its days.`,
  move: t`Move the whole rota`,
  earlier: t`A day earlier`,
  later: t`A day later`,
});
const FIRST_LENGTH = 7;

/** The one rota of all shifts, painted on real dates. */
export function RotaScreen({ navigation }: ScreenProps<'Rota'>) {
  const [from, preview, firstWeekday] = [useFirstMorning(), usePreview(), useFirstWeekday()];
  const [stored, shifts, look] = [useKindRule('cycle'), useShiftBands(), useGridLook('preview')];
  const placeRules = useSnapshot(({ rules }) => rules.filter(givesPlace));
  const isSaved = useSnapshotOnce(() => Boolean(stored));
  const { draft, change, errors, finish, discarding } = useDraft<RuleDraft>(
    () => stored ?? { ...blankKindRule('cycle', Array<null>(FIRST_LENGTH).fill(null)), anchorDate: from },
  );
  const [rules, others] = [useRulesOnceSaved(draft), useRulesWithout(draft.id)];
  const painting = { anchorDate: draft.anchorDate ?? from, ids: draft.dayKindIds ?? [] };
  // The grid shows the painting itself, without the events and single changes that beat it.
  const painted: Rule = {
    ...{ id: draft.id, type: 'cycle', order: placeRules.length, enabled: true, contextIds: [] },
    ...{ anchorDate: painting.anchorDate, dayKindIds: painting.ids },
  };
  return (
    <Page
      title={t({ message: 'Rota', comment: 'A repeating plan of work shifts' })}
      onBack={navigation.goBack}
      footer={
        <SaveFooter
          edit={rules && { rules }}
          error={errors.form}
          onSave={() => finish({ type: 'saveRule', rule: draft })}
          testID="rota-save"
        />
      }
    >
      <Form compact>
        {isSaved && (
          <Toggle
            label={t`Follow this rota`}
            on={draft.enabled}
            onChange={(enabled) => change({ enabled })}
            testID="rota-enabled"
          />
        )}
        <CyclePainter
          choices={[...shifts, { id: null, name: t`No shift` }]}
          painting={painting}
          onChange={({ anchorDate, ids }) => change({ anchorDate, dayKindIds: ids }, 'contextIds')}
          from={from}
          firstWeekday={firstWeekday}
          look={{ ...look, showsShifts: true }}
          plansOf={(count) => preview.plans(from, count, { rules: [...placeRules, painted], decisions: [] })}
          words={words()}
          error={errors.contextIds && t`Give at least one day a shift.`}
          testID="rota"
          choiceID="rota-brush"
        />
        <StartAndEnd draft={draft} errors={errors} change={change} />
        {isSaved && (
          <DeleteButton
            label={t`Delete this rota`}
            title={t`Delete this rota?`}
            edit={{ rules: others }}
            onConfirm={() => finish({ type: 'deleteRule', id: draft.id })}
          />
        )}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
