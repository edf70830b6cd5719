import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import {
  Chip,
  Chips,
  ConfirmDiscard,
  Field,
  Form,
  Input,
  Page,
  Rows,
  SectionRow,
  Text,
} from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { faultWords } from '../../utils/format/faults';
import { withoutKind } from '../../utils/planning/kindRules';
import { MAX_DAY_KINDS } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';
import { DeleteButton } from './DeleteButton';
import { everywhere, notYetAmong, shiftSuggestions } from './kindDraft';
import { KindLinkFields } from './KindLinkFields';
import { KindWakes } from './KindWakes';
import { SaveFooter } from './SaveFooter';
import { type KindEditor, useKindEditor } from './useKindEditor';

const wordsBySort = () => ({
  shift: {
    add: t`Add a shift`,
    edit: t`Edit shift`,
    meaning: t`A shift sets the time, even on a day with no alarm.`,
    byHand: t`A rota, or I’ll tap them`,
    byHandHint: t`Add each shift. Then, in Schedule, paint the rota or tap them onto the month.`,
    remove: t`Delete this shift`,
    afterDeleting: t`It also leaves your rota and the mornings that you tapped. History keeps its name.`,
  },
  holiday: {
    add: t`Add holidays`,
    edit: t`Edit holidays`,
    meaning: t`Holidays make a morning later or silent. Where you sleep stays the same.`,
    byHand: t`I’ll tap the dates`,
    byHandHint: t`Tap the first and last morning of each in the month.`,
    remove: t`Delete these holidays`,
    afterDeleting: t`All its dates go with it. History keeps its name.`,
  },
});

const deleteQuestion = (name: string) => t`Delete ${name}?`;

function Suggestions({ draft, change }: Pick<KindEditor, 'draft' | 'change'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const suggestions = useSnapshot(({ dayKinds }) => notYetAmong(dayKinds, shiftSuggestions()));
  if (suggestions.length === 0) return null;
  return (
    <Chips label={t`Suggestions`}>
      {suggestions.map(({ testID, name, keyword, wake }) => (
        <Chip
          key={testID}
          label={keyword}
          selected={draft.name === name}
          onPress={() =>
            change({ name, keyword, wakes: everywhere(contexts, wake) }, ...Object.keys(draft.wakes))
          }
          testID={testID}
        />
      ))}
    </Chips>
  );
}

/** What deleting a kind replaces. The mornings that were given it go back to their rules. */
function useDeletion(id: string) {
  const known = useSnapshot(({ dayKinds, rules, changes }) => ({ dayKinds, rules, changes }));
  return useMemo(
    () => ({
      dayKinds: known.dayKinds.filter((each) => each.id !== id),
      rules: withoutKind(known.rules, id),
      changes: Object.values(known.changes).flatMap((shown) =>
        shown?.change.dayKindId === id ? { ...shown.change, dayKindId: null } : [],
      ),
    }),
    [known, id],
  );
}

/** A shift, or holidays of the user's own: the name, the wake at each place, and the calendar that gives the mornings. */
export function DayKindScreen({ navigation, route: { params } }: ScreenProps<'DayKind'>) {
  const editor = useKindEditor(params);
  const { draft, errors, change, isNew, discarding } = editor;
  const { id, sort, isLinked } = draft;
  const words = wordsBySort()[sort];
  const deletion = useDeletion(id);
  const savedName = useSnapshot(({ dayKinds }) => dayKinds.find((each) => each.id === id)?.name);
  const isFull = deletion.dayKinds.length >= MAX_DAY_KINDS;
  const datesFollow = isNew && sort === 'holiday' && !isLinked;
  const chooseDates = { adds: 'break', dayKindId: id } as const;
  // The dates that this was opened from go with their kind.
  const close = () => navigation.pop(navigation.getState().routes.at(-2)?.name === 'HolidayDates' ? 2 : 1);
  return (
    <Page
      title={isNew ? words.add : words.edit}
      onBack={navigation.goBack}
      footer={
        <SaveFooter
          edit={isFull || (isNew && !isLinked) ? null : editor.edit}
          error={isFull ? faultWords('tooManyKinds') : errors.form}
          label={datesFollow ? t`Save and choose dates` : undefined}
          onSave={() => editor.save(datesFollow ? () => navigation.replace('Month', chooseDates) : undefined)}
          testID="kind-save"
        />
      }
    >
      <Form compact>
        <Text preset="caption" tone="soft">
          {words.meaning}
        </Text>
        <Field label={t`Name`} error={errors.name}>
          {isNew && sort === 'shift' && <Suggestions draft={draft} change={change} />}
          <Input
            aria-label={t`Name`}
            value={draft.name}
            invalid={Boolean(errors.name)}
            onChangeText={(name) => change({ name })}
            testID="kind-name"
          />
        </Field>
        <Field label={t({ message: 'Wake at', comment: 'A time field follows' })}>
          <KindWakes dayKind={draft} errors={errors} onChange={(wakes, place) => change({ wakes }, place)} />
        </Field>
        <Field label={t`Which mornings?`}>
          <Chips label={t`Which mornings?`}>
            <Chip
              label={words.byHand}
              selected={!isLinked}
              onPress={() => change({ isLinked: false })}
              testID="kind-by-hand"
            />
            <Chip
              label={t`From a calendar`}
              selected={isLinked}
              onPress={() => change({ isLinked: true })}
              testID="kind-by-calendar"
            />
          </Chips>
          {!isLinked && (
            <Text preset="caption" tone="soft">
              {words.byHandHint}
            </Text>
          )}
        </Field>
        {isLinked && <KindLinkFields editor={editor} />}
        {!isNew && sort === 'holiday' && (
          <Rows>
            <SectionRow
              title={t`Add dates`}
              icon="plus"
              onPress={() => navigation.push('Month', chooseDates)}
              testID="kind-add-dates"
            />
          </Rows>
        )}
        {!isNew && savedName && (
          <DeleteButton
            label={words.remove}
            title={deleteQuestion(savedName)}
            edit={deletion}
            note={words.afterDeleting}
            onConfirm={() => editor.finish({ type: 'deleteDayKind', id }, close)}
          />
        )}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
