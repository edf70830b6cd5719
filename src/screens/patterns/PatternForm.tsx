import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, ConfirmDiscard, DateField, ErrorText, Form, Page, Remark } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useIsTyping } from '../../hooks/useIsTyping';
import { inMyCalendar, NO_PATTERN, paintMyOwn } from '../../utils/patterns';
import { withStart, withTouchUp } from '../../utils/patterns/draft';
import { LinkFields } from '../rules/LinkFields';
import { LinkOutcome } from '../rules/LinkOutcome';
import { ChangesInBrief, PatternChanges } from './PatternChanges';
import { PatternPreview } from './PatternPreview';
import { PlacePainter } from './PlacePainter';
import { QuestionField } from './QuestionField';
import type { PatternEditor } from './usePatternEditor';

/** On a shorter screen the changes follow the fields, as they would otherwise leave them no room. */
const PINS_CHANGES_FROM = 480;

interface Props {
  editor: PatternEditor;
  onBack: () => void;
  /** At the end of the form. */
  children?: ReactNode;
}

export function PatternForm({ editor, onBack, children }: Props) {
  const { subject, draft, change, errors, from, questions, answers, rules, outcome, link, discarding } =
    editor;
  const [{ pattern, saved }, { replaced }] = [subject, editor];
  const { height, fontScale } = useWindowDimensions();
  const pinsChanges = !useIsTyping() && height / fontScale >= PINS_CHANGES_FROM;
  const linkPlace = subject.contexts.find(({ id }) => id === editor.linkDraft.contextIds[0]);
  const place = linkPlace?.name ?? '';
  const linkRule = rules?.find(({ type }) => type === 'calendar');
  const edit = outcome &&
    (saved ? editor.isEdited : replaced.length > 0) && { rules: outcome, calendars: link.calendars };

  function answer(key: string, value: string | undefined) {
    haptics.choose();
    change({ answers: { ...answers, [key]: value } });
  }

  return (
    <Page
      title={pattern.name()}
      onBack={onBack}
      footer={
        <>
          {edit && pinsChanges && <ChangesInBrief {...edit} />}
          <ErrorText message={errors.form} />
          <Button
            label={saved ? t`Save` : pattern === NO_PATTERN ? t`Ask me each evening` : t`Use this pattern`}
            onPress={editor.save}
            testID="pattern-save"
          />
        </>
      }
    >
      <Form compact>
        {editor.asksWhen && (
          <DateField
            label={t({ message: 'From the morning of', comment: 'A date field follows' })}
            date={draft.from}
            error={errors.from}
            onChange={(date) => change(withStart(draft, subject, date))}
            testID="pattern-from"
          />
        )}
        {questions.map((question) => (
          <QuestionField
            key={question.key}
            question={question}
            answer={answers[question.key]}
            error={errors[question.key]}
            onAnswer={(value) => answer(question.key, value)}
          />
        ))}
        {pattern === inMyCalendar && linkPlace && (
          <Remark icon="calendar" tone={linkPlace.colour}>{t`Matching events mean: ${place}`}</Remark>
        )}
        {pattern === inMyCalendar && (
          <LinkFields
            draft={editor.linkDraft}
            errors={errors}
            change={(fields) => change({ link: { ...draft.link, ...fields } })}
            link={link}
          />
        )}
        {linkRule && outcome && <LinkOutcome rule={linkRule} rules={outcome} link={link} />}
        {pattern === paintMyOwn && (
          <PlacePainter
            painting={draft.painting}
            onChange={(painting) => change({ painting })}
            from={from}
            error={errors.painting}
            testID="pattern"
          />
        )}
        {questions.length > 0 && (
          <PatternPreview
            rules={rules ?? []}
            outcome={outcome}
            calendars={link.calendars}
            from={from}
            onPaint={
              rules && pattern.cycleName
                ? (morning) => change(withTouchUp(draft, subject, morning))
                : undefined
            }
          />
        )}
        {edit && (!saved || !pinsChanges) && <PatternChanges {...edit} replaced={replaced} />}
        {children}
      </Form>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
