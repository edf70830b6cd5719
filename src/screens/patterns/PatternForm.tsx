import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button, DateField, ErrorText, Form, Page } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { type Answers, interview, type Pattern, type PatternRule, repainted } from '../../utils/patterns';
import { addDays, isRealDate } from '../../utils/planning/days';
import type { Rule } from '../../utils/planning/types';
import { cleanRule } from '../../utils/planning/validation';
import { PatternPreview } from './PatternPreview';
import { QuestionField } from './QuestionField';
import { ReplacementNote } from './ReplacementNote';

interface Props {
  pattern: Pattern;
  /** The repeating rules that it would take the place of. */
  replaced: Rule[];
  onBack: () => void;
  onSaved: () => void;
}

export function PatternForm({ pattern, replaced, onBack, onSaved }: Props) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const [first] = useState(useFirstMorning());
  const [id] = useState(randomUUID);
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const [given, setGiven] = useState<Answers>({});
  const [painted, setPainted] = useState<PatternRule | null>(null);
  const [typedFrom, setTypedFrom] = useState<string | null>(first);

  const from = typedFrom && isRealDate(typedFrom) && typedFrom >= first ? typedFrom : first;
  const setting = { contexts, firstNight: addDays(from, -1) };
  const { questions, answers, unanswered, rules: unpainted } = interview(pattern, setting, given);
  const drafts = painted ? [painted] : unpainted;
  const rules =
    drafts &&
    drafts.map((draft, order) => cleanRule({ ...draft, id: `${id}-${order}`, order, enabled: true }));
  const cycle = drafts?.find(({ type }) => type === 'cycle');

  function answer(key: string, value: string | undefined) {
    haptics.choose();
    setGiven({ ...answers, [key]: value });
    setPainted(null);
    clearErrors();
  }

  async function save() {
    if (unanswered) return refuse({ [unanswered.key]: 'Choose one.' });
    if (await submit({ type: 'choosePattern', rules: rules ?? [], from: typedFrom ?? '' })) onSaved();
  }

  return (
    <Page
      title={pattern.name}
      onBack={onBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          <Button
            label={questions.length > 0 ? 'Use this pattern' : 'Ask me each evening'}
            onPress={save}
            testID="pattern-save"
          />
        </>
      }
    >
      <Form compact>
        {replaced.length > 0 && (
          <DateField
            label="From the morning of"
            date={typedFrom}
            error={errors.from}
            onChange={(date) => {
              setTypedFrom(date);
              setPainted(null);
              clearErrors();
            }}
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
        {replaced.length > 0 && rules && <ReplacementNote old={replaced} pattern={rules} from={from} />}
        {questions.length > 0 && (
          <PatternPreview
            rules={rules ?? []}
            from={from}
            onPaint={cycle && ((morning) => setPainted(repainted(cycle, morning, setting)))}
          />
        )}
      </Form>
    </Page>
  );
}
