import { useState } from 'react';

import { Card, Chip, Chips, Field, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import type { Unanswered } from '../../utils/planning/types';

export function EveningSettings() {
  const { eveningMinutes, unanswered } = useSnapshot(({ settings }) => settings);
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { submit, errors } = useSubmit();
  // A time that is refused stays in the field, beside the reason.
  const [typed, setTyped] = useState<number | null>(null);
  const choose = (choice: Unanswered) => submit({ type: 'changeSettings', change: { unanswered: choice } });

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
        <Field label="If I don’t answer">
          <Chips label="If I don’t answer">
            <Chip label="No alarm" selected={unanswered === 'off'} onPress={() => choose('off')} />
            <Chip
              label="Earliest time"
              selected={unanswered === 'earliest'}
              onPress={() => choose('earliest')}
            />
            {contexts.map(({ id, name, colour }) => (
              <Chip
                key={id}
                label={name}
                colour={colour}
                selected={typeof unanswered === 'object' && unanswered.contextId === id}
                onPress={() => choose({ contextId: id })}
              />
            ))}
          </Chips>
        </Field>
      </Card>
    </Field>
  );
}
