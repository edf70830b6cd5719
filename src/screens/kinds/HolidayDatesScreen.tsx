import { t } from '@lingui/core/macro';

import { ConfirmDiscard, Form, Page, Rows } from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { daysBetween } from '../../utils/planning/days';
import type { RuleDraft } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';
import { MorningsPreview } from '../rules/MorningsPreview';
import { StartAndEnd } from '../rules/RuleDates';
import { DeleteButton } from './DeleteButton';
import { blankKindRule } from './kindDraft';
import { KindRow } from './KindRow';
import { SaveFooter } from './SaveFooter';
import { useRulesOnceSaved, useRulesWithout } from './useRulesOnceSaved';

/** Enough for a summer. */
const MOST_WEEKS = 8;

/** One stretch of a holiday kind, such as the Easter holidays. */
export function HolidayDatesScreen({ navigation, route: { params } }: ScreenProps<'HolidayDates'>) {
  const first = useFirstMorning();
  const stored = useSnapshot(({ rules }) => rules.find(({ id }) => id === params.id));
  const { draft, change, errors, refuse, finish, discarding } = useDraft<RuleDraft>(
    () => stored ?? { ...blankKindRule('dateRange', [params.dayKindId]), ...params.span },
    !params.id,
  );
  const dayKind = useSnapshot(({ dayKinds }) => dayKinds.find(({ id }) => id === params.dayKindId));
  const [rules, others] = [useRulesOnceSaved(draft), useRulesWithout(draft.id)];
  const from = draft.startDate && draft.startDate > first ? draft.startDate : first;
  const days = rules && draft.endDate ? daysBetween(from, draft.endDate) + 1 : 0;

  function save() {
    // Past dates fold away, so those with the wrong year would seem to be saved.
    if (!stored && rules && days <= 0)
      return refuse({ endDate: t`These dates are past, so they would do nothing.` });
    return finish({ type: 'saveRule', rule: draft });
  }

  return (
    <Page
      title={params.id ? t`Edit dates` : t`Add dates`}
      onBack={navigation.goBack}
      footer={
        <SaveFooter
          edit={rules && { rules }}
          error={errors.form ?? errors.contextIds}
          onSave={save}
          testID="dates-save"
        />
      }
    >
      <Form compact>
        <Rows>{dayKind && <KindRow dayKind={dayKind} />}</Rows>
        <StartAndEnd draft={draft} errors={errors} change={change} required />
        {rules && days > 0 && (
          <MorningsPreview
            from={from}
            weeks={Math.min(MOST_WEEKS, Math.ceil((days + 6) / 7))}
            rules={rules}
          />
        )}
        {stored && (
          <DeleteButton
            label={t`Delete these dates`}
            title={t`Delete these dates?`}
            edit={{ rules: others }}
            onConfirm={() => finish({ type: 'deleteRule', id: draft.id })}
          />
        )}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
