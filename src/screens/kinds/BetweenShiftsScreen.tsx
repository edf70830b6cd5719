import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { Choice, ConfirmDiscard, Form, Page, Remark, Stack } from '../../components';
import { useKindRule, useShifts } from '../../hooks/useDayKinds';
import { useDraft } from '../../hooks/useDraft';
import { useFirstMorning, useSnapshot, useSnapshotOnce } from '../../hooks/useSnapshot';
import { kindWakesInBrief } from '../../utils/format/kindWakes';
import { withDayKind } from '../../utils/planning/kindRules';
import { LONGEST_GAP_DAYS } from '../../utils/planning/kindsByDay';
import type { DayKind, RuleDraft } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';
import { MorningsPreview } from '../rules/MorningsPreview';
import { blankKindRule, dayOff, everywhere, notYetAmong } from './kindDraft';
import { SaveFooter } from './SaveFooter';
import { useRulesOnceSaved, useRulesWithout } from './useRulesOnceSaved';

/** The kind of the days between two shifts. "Day off" is offered before it exists, and is then saved with the choice. */
export function BetweenShiftsScreen({ navigation }: ScreenProps<'BetweenShifts'>) {
  const [from, stored, shifts] = [useFirstMorning(), useKindRule('otherwise'), useShifts()];
  const { contexts, hour12, known } = useSnapshot((all) => ({
    contexts: all.contexts,
    hour12: all.hour12,
    known: all.dayKinds,
  }));
  const offered = useSnapshotOnce(({ dayKinds }) =>
    notYetAmong(dayKinds, [dayOff()]).map(({ name, wake }): DayKind => ({
      id: randomUUID(),
      sort: 'shift',
      name,
      wakes: everywhere(contexts, wake),
    })),
  );
  const [choices] = useState([...shifts, ...offered]);
  const { draft, change, errors, finish, discarding } = useDraft<RuleDraft>(
    () => stored ?? blankKindRule('otherwise', []),
  );
  const dayKind = choices.find(({ id }) => id === draft.dayKindIds?.[0]);
  const dayKinds = useMemo(() => (dayKind ? withDayKind(known, dayKind) : known), [known, dayKind]);
  const [given, others] = [useRulesOnceSaved(draft, dayKinds), useRulesWithout(draft.id)];
  const edit = { dayKinds, rules: given ?? others };
  const days = LONGEST_GAP_DAYS;
  const save = () =>
    finish(dayKind ? { type: 'saveDayKind', dayKind, rule: draft } : { type: 'deleteRule', id: draft.id });
  return (
    <Page
      title={t`Days without a shift`}
      onBack={navigation.goBack}
      footer={<SaveFooter edit={edit} error={errors.form} onSave={save} testID="between-save" />}
    >
      <Form compact>
        <Remark icon="info" tone="soft">
          {t`Only for gaps of at most ${days} days between shifts. A longer one may be a rota that is not out yet, so you wake as usual.`}
        </Remark>
        <Stack $gap="xs" role="radiogroup" aria-label={t`Days without a shift`}>
          <Choice
            label={t`As usual`}
            selected={!dayKind}
            onPress={() => change({ dayKindIds: [] })}
            testID="between-usual"
          />
          {choices.map((each) => (
            <Choice
              key={each.id}
              label={each.name}
              hint={kindWakesInBrief(each, contexts, hour12)}
              selected={each === dayKind}
              onPress={() => change({ dayKindIds: [each.id] })}
              testID={`between-${each.name}`}
            />
          ))}
        </Stack>
        <MorningsPreview from={from} weeks={3} {...edit} />
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
