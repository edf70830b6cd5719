import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, Page, Rows, SectionRow } from '../../components';
import { useSavedPatterns } from '../../hooks/useSavedPatterns';
import { useSnapshot } from '../../hooks/useSnapshot';
import { inMyCalendar, type SavedPattern } from '../../utils/patterns';
import { replacementOf } from '../../utils/planning/replacement';
import type { ScreenProps } from '../routes';
import { ConfirmEdit } from '../rules/ConfirmEdit';
import { PatternForm } from './PatternForm';
import { usePatternEditor } from './usePatternEditor';

type Props = ScreenProps<'SavedPattern'>;

function ConfirmDeletion({
  saved,
  ...answers
}: {
  saved: SavedPattern;
  onConfirm(): void;
  onCancel(): void;
}) {
  const stored = useSnapshot((snapshot) => snapshot.rules);
  const rules = stored.filter(({ id }) => !saved.rules.some((own) => own.id === id));
  const revives = rules.some(
    (rule) => rule.enabled && replacementOf(rule, stored) !== replacementOf(rule, rules),
  );
  const notes = [
    revives && t`The pattern before it will go on.`,
    saved.pattern === inMyCalendar && t`Its link goes too. The calendar stays connected.`,
  ];
  return (
    <ConfirmEdit
      title={t`Delete this pattern?`}
      confirmLabel={t`Delete`}
      edit={{ rules }}
      note={notes.filter(Boolean).join('\n')}
      {...answers}
    />
  );
}

function SavedForm({ saved, navigation }: { saved: SavedPattern } & Pick<Props, 'navigation'>) {
  const editor = usePatternEditor({ pattern: saved.pattern, saved });
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <PatternForm editor={editor} onBack={navigation.goBack}>
      <Rows>
        <SectionRow
          title={t`Choose another pattern`}
          detail={t`From a date that you choose`}
          onPress={() => editor.leaveFor(() => navigation.replace('Patterns', { from: saved.from }))}
          testID="pattern-another"
        />
      </Rows>
      <Button
        label={t`Delete this pattern`}
        kind="plain"
        tone="failed"
        onPress={() => setIsDeleting(true)}
        testID="pattern-delete"
      />
      {isDeleting && (
        <ConfirmDeletion saved={saved} onConfirm={editor.remove} onCancel={() => setIsDeleting(false)} />
      )}
    </PatternForm>
  );
}

/** A saved pattern, in the form that made it. */
export function SavedPatternScreen({ navigation, route: { params } }: Props) {
  const [saved] = useState(useSavedPatterns().find(({ rules }) => rules.some(({ id }) => id === params.id)));
  if (saved) return <SavedForm saved={saved} navigation={navigation} />;
  return (
    <Page title={t`This pattern has ended`} onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
