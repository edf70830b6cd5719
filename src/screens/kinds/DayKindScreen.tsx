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
import { everywhere, notYetAmong, SHIFTS } from './kindDraft';
import { KindLinkFields } from './KindLinkFields';
import { KindWakes } from './KindWakes';
import { SaveFooter } from './SaveFooter';
import { type KindEditor, useKindEditor } from './useKindEditor';

const WORDS = {
  shift: {
    add: 'Add a shift',
    edit: 'Edit shift',
    meaning: 'A shift sets the time, even on a day with no alarm.',
    byHand: 'A rota, or I’ll tap them',
    byHandHint: 'Add each of your shifts. Then paint the rota or tap them onto the month, from the schedule.',
    remove: 'Delete this shift',
    afterDeleting: 'It also leaves your rota and the mornings that you tapped. History keeps its name.',
  },
  holiday: {
    add: 'Add holidays',
    edit: 'Edit holidays',
    meaning: 'Holidays make a morning later or silent. Where you sleep stays the same.',
    byHand: 'I’ll tap the dates',
    byHandHint: 'Tap the first and last morning of each in the month.',
    remove: 'Delete these holidays',
    afterDeleting: 'All its dates go with it. History keeps its name.',
  },
};

function Suggestions({ draft, change }: Pick<KindEditor, 'draft' | 'change'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const suggestions = useSnapshot(({ dayKinds }) => notYetAmong(dayKinds, SHIFTS));
  if (suggestions.length === 0) return null;
  return (
    <Chips label="Suggestions">
      {suggestions.map(({ name, keyword, wake }) => (
        <Chip
          key={name}
          label={keyword}
          selected={draft.name === name}
          onPress={() =>
            change({ name, keyword, wakes: everywhere(contexts, wake) }, ...Object.keys(draft.wakes))
          }
          testID={`kind-suggest-${keyword}`}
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
  const words = WORDS[sort];
  const deletion = useDeletion(id);
  const savedName = useSnapshot(({ dayKinds }) => dayKinds.find((each) => each.id === id)?.name);
  const onlySource = useSnapshot(({ calendarSources: [first, second] }) =>
    second ? null : (first?.id ?? null),
  );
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
          label={datesFollow ? 'Save and choose dates' : undefined}
          onSave={() => editor.save(datesFollow ? () => navigation.replace('Month', chooseDates) : undefined)}
          testID="kind-save"
        />
      }
    >
      <Form compact>
        <Text preset="caption" tone="soft">
          {words.meaning}
        </Text>
        <Field label="Name" error={errors.name}>
          {isNew && sort === 'shift' && <Suggestions draft={draft} change={change} />}
          <Input
            aria-label="Name"
            value={draft.name}
            invalid={Boolean(errors.name)}
            onChangeText={(name) => change({ name })}
            testID="kind-name"
          />
        </Field>
        <Field label="Wake at">
          <KindWakes dayKind={draft} errors={errors} onChange={(wakes, place) => change({ wakes }, place)} />
        </Field>
        <Field label="Which mornings?">
          <Chips label="Which mornings?">
            <Chip
              label={words.byHand}
              selected={!isLinked}
              onPress={() => change({ isLinked: false })}
              testID="kind-by-hand"
            />
            <Chip
              label="From a calendar"
              selected={isLinked}
              onPress={() =>
                change({ isLinked: true, calendarSourceId: draft.calendarSourceId ?? onlySource })
              }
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
              title="Add dates"
              icon="plus"
              onPress={() => navigation.push('Month', chooseDates)}
              testID="kind-add-dates"
            />
          </Rows>
        )}
        {!isNew && savedName && (
          <DeleteButton
            label={words.remove}
            title={`Delete ${savedName}?`}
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
