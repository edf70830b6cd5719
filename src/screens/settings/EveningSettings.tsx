import { useState } from 'react';

import { Card, Field, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { UnansweredField } from './UnansweredField';

export function EveningSettings() {
  const eveningMinutes = useSnapshot(({ settings }) => settings.eveningMinutes);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { submit, errors, clearErrors } = useSubmit();
  // A time that is refused stays in the field, beside the reason, until the stored one changes.
  const [typed, setTyped] = useState<number | null>(null);
  const [shown, setShown] = useState(eveningMinutes);
  if (shown !== eveningMinutes) {
    setShown(eveningMinutes);
    setTyped(null);
    clearErrors();
  }

  return (
    <Field label="The evening question" error={errors.form}>
      <Card>
        <Field label="Ask and warn at" error={errors.eveningMinutes}>
          <TimePicker
            label="Ask and warn at"
            minutes={typed ?? eveningMinutes}
            hour12={hour12}
            invalid={Boolean(errors.eveningMinutes)}
            onChange={(minutes) => {
              setTyped(minutes);
              void submit({ type: 'changeSettings', change: { eveningMinutes: minutes } });
            }}
            testID="settings-evening"
          />
        </Field>
        <UnansweredField />
      </Card>
    </Field>
  );
}
