import { useState } from 'react';

import { Button, Choice, ErrorText, Field, Sheet, Stack, Text, TimePicker } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { morningName, shortDate } from '../../utils/format/dates';
import { weekdayOfDate } from '../../utils/planning/days';
import { wakeOn } from '../../utils/planning/planMorning';
import { formatWake } from '../../utils/planning/time';
import type { ScreenProps } from '../routes';

export function OverrideScreen({ navigation, route }: ScreenProps<'Override'>) {
  const opened = route.params;
  const { date } = opened;
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const name = useSnapshot(({ now }) => morningName(date, now.date));
  const { submit, errors, clearErrors } = useSubmit();

  const [pickedId, setPickedId] = useState<string | null>(null);
  const [typed, setTyped] = useState<number | null>(null);

  const weekday = weekdayOfDate(date);
  const contextId = pickedId ?? opened.contextId;
  const context = contexts.find(({ id }) => id === contextId);
  const usual = context && wakeOn(context, weekday);
  // The time follows the place until the user sets one.
  const current = pickedId === null ? opened.wakeMinutes : null;
  const wakeMinutes = typed ?? (current === usual ? null : current);

  async function save() {
    const decision = { date, source: 'override', contextId, wakeMinutes } as const;
    if (await submit({ type: 'decide', decision })) navigation.goBack();
  }

  return (
    <Sheet
      title={`Change ${name}`}
      onClose={navigation.goBack}
      actions={
        <>
          <ErrorText message={errors.form} />
          <Button label="Save" onPress={save} testID="override-save" />
        </>
      }
    >
      <Text tone="soft">{`For ${shortDate(date)} only.`}</Text>
      <Stack $gap="s" role="radiogroup" aria-label="Place">
        {contexts.map((option) => (
          <Choice
            key={option.id}
            label={option.name}
            colour={option.colour}
            value={formatWake(wakeOn(option, weekday), hour12)}
            selected={option.id === contextId}
            onPress={() => {
              haptics.choose();
              setPickedId(option.id);
              if (Number.isNaN(typed)) setTyped(null);
              clearErrors('time');
            }}
            testID={`override-context-${option.name}`}
          />
        ))}
      </Stack>
      <Field label="Wake time" error={errors.time}>
        <TimePicker
          label="Wake time"
          minutes={wakeMinutes ?? (typeof usual === 'number' ? usual : NaN)}
          hour12={hour12}
          invalid={Boolean(errors.time)}
          onChange={(minutes) => {
            setTyped(minutes);
            clearErrors('time');
          }}
          testID="override-time"
        />
      </Field>
    </Sheet>
  );
}
