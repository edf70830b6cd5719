import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Card, Field, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { UnansweredField } from './UnansweredField';

export function EveningSettings() {
  const eveningMinutes = useSnapshot(({ settings }) => settings.eveningMinutes);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { submit, errors: refusal } = useSubmit();
  // The field keeps what was chosen, refused or not yet saved, until the screen is left. A restore may follow.
  const [typed, setTyped] = useState<number | null>(null);
  useFocusEffect(useCallback(() => () => setTyped(null), []));
  const errors = typed === null ? {} : refusal;

  return (
    <Field label={t`The evening question`} error={errors.form}>
      <Card>
        <Field
          label={t({ message: 'Ask and warn at', comment: 'A time of day follows' })}
          error={errors.eveningMinutes}
        >
          <TimePicker
            label={t`Ask and warn at`}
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
