import { randomUUID } from 'expo-crypto';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Chip,
  Chips,
  ConfirmDiscard,
  ConfirmedButton,
  ErrorText,
  Form,
  Page,
} from '../../components';
import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useDraft } from '../../hooks/useDraft';
import { useIsTyping } from '../../hooks/useIsTyping';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { RULE_TYPE_NAMES } from '../../utils/format/rules';
import type { RuleType } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';
import { LinkFields } from './LinkFields';
import { mustSayWhenItStarts } from './RuleDates';
import { type EditorDraft, RULE_FIELDS } from './RuleFields';
import { RuleOutcome, RuleSummary } from './RuleOutcome';

const TYPES = Object.keys(RULE_FIELDS) as RuleType[];
/** The types with one place. */
const LINKABLE: Record<RuleType, boolean> = {
  ...{ weekdays: true, dateRange: true, monthlyWeekends: true, otherwise: true, calendar: true },
  ...{ alternatingWeeks: false, cycle: false, weekParity: false },
};
/** On a shorter screen the preview follows the fields, as it would otherwise leave them no room. */
const PINS_PREVIEW_FROM = 640;

const blank = (id: string, type: RuleType): EditorDraft => ({
  id,
  type,
  order: 0,
  enabled: true,
  contextIds: [],
});

/** Another kind starts from its own empty fields, so that nothing out of view is saved. */
const asKind = (draft: EditorDraft, type: RuleType): EditorDraft => ({
  ...(Object.fromEntries(Object.keys(draft).map((field) => [field, undefined])) as object),
  ...blank(draft.id, type),
  ...(type !== 'calendar' && { startDate: draft.startDate, endDate: draft.endDate }),
  ...(LINKABLE[type] && {
    calendarSourceId: draft.calendarSourceId,
    keyword: draft.keyword,
    allDay: draft.allDay,
  }),
});

export function RuleEditorScreen({ navigation, route: { params } }: ScreenProps<'RuleEditor'>) {
  const first = useFirstMorning();
  const saved = useSnapshot(({ rules }) => rules.find(({ id }) => id === params.id));
  const { draft, change, errors, refuse, finish, discarding } = useDraft<EditorDraft>(() => {
    if (saved) return { ...saved, startsNow: true };
    const { calendarSourceId } = params;
    if (calendarSourceId) return { ...blank(randomUUID(), 'calendar'), calendarSourceId };
    return params.isBreak
      ? { ...blank(randomUUID(), 'dateRange'), wake: 'off' }
      : blank(randomUUID(), 'weekdays');
  });
  const { height, fontScale } = useWindowDimensions();
  const pinsPreview = !useIsTyping() && height >= PINS_PREVIEW_FROM * fontScale;
  const Fields = RULE_FIELDS[draft.type];
  const link = useCalendarLink(draft);
  const outcome = <RuleOutcome draft={draft} link={link} />;

  async function save() {
    if (mustSayWhenItStarts(draft, first)) return refuse({ start: 'Choose whether it starts then or now.' });
    const tried = await link.settled();
    if (!tried) return;
    if (tried.needsMeaning) return refuse({ allDay: 'Choose what an all-day event means.' });
    await finish({
      type: 'saveRule',
      rule: { ...draft, enabled: saved?.enabled ?? true },
      found: tried.found,
    });
  }

  return (
    <Page
      title={params.id ? 'Edit rule' : params.isBreak ? 'Add a break' : 'New rule'}
      onBack={navigation.goBack}
      footer={
        <>
          <RuleSummary draft={draft} />
          {pinsPreview && outcome}
          <ErrorText message={errors.form} />
          <Button label="Save" onPress={save} testID="rule-save" />
        </>
      }
    >
      <Form compact>
        {!params.isBreak && (
          <Chips label="Kind of rule" scrolls>
            {TYPES.map((type) => (
              <Chip
                key={type}
                label={RULE_TYPE_NAMES[type]}
                selected={type === draft.type}
                onPress={() => type !== draft.type && change(asKind(draft, type), ...Object.keys(errors))}
                testID={`rule-type-${type}`}
              />
            ))}
          </Chips>
        )}
        <Fields draft={draft} errors={errors} change={change} />
        {LINKABLE[draft.type] && <LinkFields draft={draft} errors={errors} change={change} link={link} />}
        {!pinsPreview && outcome}
        {saved && (
          <ConfirmedButton
            label="Delete this rule"
            question={{
              title: 'Delete this rule?',
              detail: 'Its mornings go to the next rule that matches. If none does, the app asks.',
              confirmLabel: 'Delete',
            }}
            onPress={() => finish({ type: 'deleteRule', id: draft.id })}
            testID="rule-delete"
          />
        )}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
