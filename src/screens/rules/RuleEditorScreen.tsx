import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Chip, Chips, ConfirmDiscard, ErrorText, Form, Note, Page } from '../../components';
import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useDraft } from '../../hooks/useDraft';
import { useIsTyping } from '../../hooks/useIsTyping';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { replacementInWords, RULE_TYPE_NAMES } from '../../utils/format/rules';
import { replacementOf } from '../../utils/planning/replacement';
import { isBreak, isRange } from '../../utils/planning/ruleTypes';
import type { RuleType } from '../../utils/planning/types';
import type { ScreenProps } from '../routes';
import { ConfirmRemoval } from './ConfirmRemoval';
import { asType, blank, draftOf, type EditorDraft, LINKABLE, mustSayWhenItStarts } from './editorDraft';
import { LinkFields } from './LinkFields';
import { RULE_FIELDS } from './RuleFields';
import { RuleChanges, RuleLosses, RulePreview, RuleSummary, useOnceSaved } from './RuleOutcome';

const TYPES = Object.keys(RULE_FIELDS) as RuleType[];
/** On a shorter screen these follow the fields, as they would otherwise leave them no room. */
const PINS_FROM = { changes: 520, preview: 720 };

export function RuleEditorScreen({ navigation, route: { params } }: ScreenProps<'RuleEditor'>) {
  const [planner, first] = [usePreview(), useFirstMorning()];
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const stored = rules.find(({ id }) => id === params.id);
  const { draft, change, errors, refuse, finish, discarding } = useDraft<EditorDraft>(() => {
    if (stored) return draftOf(stored, planner, first);
    const { calendarSourceId } = params;
    if (calendarSourceId) return { ...blank(randomUUID(), 'calendar'), calendarSourceId };
    return params.isBreak
      ? { ...blank(randomUUID(), 'dateRange'), needsAlarm: true }
      : blank(randomUUID(), 'weekdays');
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const room = useIsTyping() ? 0 : height / fontScale;
  const [pinsChanges, pinsPreview] = [room >= PINS_FROM.changes, room >= PINS_FROM.preview];
  const Fields = RULE_FIELDS[draft.type];
  const link = useCalendarLink(draft);
  const saved = useOnceSaved(draft);
  const asksAboutLater = useMemo(
    () => saved !== null && planner.liesBetweenItsMornings(saved.rule, first),
    [saved, planner, first],
  );
  const replacement = !isRange(draft) && replacementOf(draft, rules);
  const preview = <RulePreview saved={saved} link={link} />;
  const changes = saved && <RuleChanges saved={saved} link={link} />;

  async function save() {
    if (draft.needsAlarm) return refuse({ wake: 'Choose what the alarm does on these mornings.' });
    // A past rule folds away, so a break with the wrong year would seem to be saved.
    if (!stored && saved?.mark === 'ended' && isBreak(saved.rule))
      return refuse({ endDate: 'These dates are past, so the break would do nothing.' });
    if (asksAboutLater && typeof draft.keepsLater !== 'boolean')
      return refuse({ keepsLater: 'Choose whether the later mornings keep their times.' });
    if (mustSayWhenItStarts(draft, first)) return refuse({ start: 'Choose whether it starts then or now.' });
    const tried = await link.settled();
    if (!tried) return;
    if (tried.errors) return refuse(tried.errors);
    await finish({ type: 'saveRule', rule: draft, found: tried.found });
  }

  return (
    <Page
      title={params.id ? 'Edit rule' : params.isBreak ? 'Add a break' : 'New rule'}
      onBack={navigation.goBack}
      footer={
        <>
          {saved && <RuleSummary rule={saved.rule} />}
          {pinsPreview && preview}
          {pinsChanges && changes}
          <ErrorText message={errors.form} />
          <Button label="Save" onPress={save} testID="rule-save" />
        </>
      }
    >
      <Form compact>
        {replacement && (
          <Note action={{ label: 'Keep this rule going', onPress: () => change({ replacedBy: null }) }}>
            {replacementInWords(replacement)}
          </Note>
        )}
        {!params.isBreak && (
          <Chips label="Type of rule" scrolls>
            {TYPES.map((type) => (
              <Chip
                key={type}
                label={RULE_TYPE_NAMES[type]}
                selected={type === draft.type}
                onPress={() => type !== draft.type && change(asType(draft, type), ...Object.keys(errors))}
                testID={`rule-type-${type}`}
              />
            ))}
          </Chips>
        )}
        <Fields draft={draft} errors={errors} change={change} asksAboutLater={asksAboutLater} />
        {LINKABLE[draft.type] && <LinkFields draft={draft} errors={errors} change={change} link={link} />}
        {!pinsChanges && changes}
        {!pinsPreview && preview}
        {saved && <RuleLosses saved={saved} />}
        {stored && (
          <Button
            label="Delete this rule"
            kind="plain"
            tone="failed"
            onPress={() => setIsDeleting(true)}
            testID="rule-delete"
          />
        )}
      </Form>
      {isDeleting && (
        <ConfirmRemoval
          id={draft.id}
          action="delete"
          onConfirm={() => finish({ type: 'deleteRule', id: draft.id })}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
