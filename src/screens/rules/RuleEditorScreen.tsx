import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, ConfirmDiscard, ErrorText, Form, Note, Page } from '../../components';
import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useDraft } from '../../hooks/useDraft';
import { useIsTyping } from '../../hooks/useIsTyping';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { replacementInWords, ruleTypeWords } from '../../utils/format/rules';
import { replacementOf } from '../../utils/planning/replacement';
import { isBreak, isRange } from '../../utils/planning/ruleTypes';
import type { ScreenProps } from '../routes';
import { ConfirmRemoval } from './ConfirmRemoval';
import { DoubleOddWeekNote } from './DoubleOddWeekNote';
import { blank, draftOf, type EditorDraft, LINKABLE, mustSayWhenItStarts } from './editorDraft';
import { LinkFields } from './LinkFields';
import { LinkOutcome } from './LinkOutcome';
import { RULE_FIELDS } from './RuleFields';
import { RulePreview, useOnceSaved } from './RuleOutcome';

/** On a shorter screen the preview follows the fields, as it would otherwise leave them no room. */
const PINS_FROM = 520;

export function RuleEditorScreen({ navigation, route: { params } }: ScreenProps<'RuleEditor'>) {
  const [planner, first] = [usePreview(), useFirstMorning()];
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const stored = rules.find(({ id }) => id === params.id);
  const { draft, change, errors, refuse, finish, discarding } = useDraft<EditorDraft>(() => {
    if (stored) return draftOf(stored, planner, first);
    const { calendarSourceId, startDate, endDate } = params;
    if (calendarSourceId) return { ...blank(randomUUID(), 'calendar'), calendarSourceId };
    return params.isBreak
      ? { ...blank(randomUUID(), 'dateRange'), startDate, endDate, needsAlarm: true }
      : blank(randomUUID(), params.type ?? 'weekdays');
  }, Boolean(params.startDate));
  const [isDeleting, setIsDeleting] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isPinned = !useIsTyping() && height / fontScale >= PINS_FROM;
  const isDates = draft.type === 'dateRange';
  const Fields = RULE_FIELDS[draft.type];
  const link = useCalendarLink(draft);
  const saved = useOnceSaved(draft);
  const asks = useMemo(
    () => ({
      asksAboutLater: saved !== null && planner.liesBetweenItsMornings(saved.rule, first),
      asksAboutShifts: saved !== null && planner.overlapsShifts(saved.rule, first),
    }),
    [saved, planner, first],
  );
  const replacement = !isRange(draft) && replacementOf(draft, rules);
  const preview = <RulePreview draft={draft} saved={saved} link={link} />;
  // The choice of a type is a step of the editor, and closes with it.
  const close = () => navigation.pop(navigation.getState().routes.at(-2)?.name === 'RuleType' ? 2 : 1);

  async function save() {
    if (draft.needsAlarm) return refuse({ wake: t`Choose what the alarm does on these mornings.` });
    // A past rule folds away, so a break with the wrong year would seem to be saved.
    if (!stored && saved?.mark === 'ended' && isBreak(saved.rule))
      return refuse({ endDate: t`These dates are past, so the break would do nothing.` });
    if (asks.asksAboutLater && typeof draft.keepsLater !== 'boolean')
      return refuse({ keepsLater: t`Choose whether the later mornings keep their times.` });
    if (asks.asksAboutShifts && typeof draft.overShifts !== 'boolean')
      return refuse({ overShifts: t`Choose whether your shifts still ring.` });
    if (mustSayWhenItStarts(draft, first)) return refuse({ start: t`Choose whether it starts then or now.` });
    const tried = await link.settled();
    if (!tried) return;
    if (tried.errors) return refuse(tried.errors);
    await finish({ type: 'saveRule', rule: draft, found: tried.found }, close);
  }

  return (
    <Page
      title={isDates ? (params.id ? t`Edit break` : t`Add a break`) : ruleTypeWords()[draft.type].name}
      onBack={navigation.goBack}
      footer={
        <>
          {isPinned && preview}
          <ErrorText message={errors.form} />
          <Button label={t`Save`} onPress={save} testID="rule-save" />
        </>
      }
    >
      <Form compact>
        {replacement && (
          <Note action={{ label: t`Keep this rule going`, onPress: () => change({ replacedBy: null }) }}>
            {replacementInWords(replacement)}
          </Note>
        )}
        <Fields draft={draft} errors={errors} change={change} {...asks} />
        {saved && <DoubleOddWeekNote rules={[saved.rule]} from={first} />}
        {LINKABLE[draft.type] && !params.isBreak && (
          <LinkFields draft={draft} errors={errors} change={change} link={link}>
            {saved && <LinkOutcome rule={saved.rule} rules={saved.rules} link={link} />}
          </LinkFields>
        )}
        {!isPinned && preview}
        {stored && (
          <Button
            label={isDates ? t`Delete this break` : t`Delete this rule`}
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
          action={isDates ? 'deleteBreak' : 'delete'}
          onConfirm={() => finish({ type: 'deleteRule', id: draft.id }, close)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
