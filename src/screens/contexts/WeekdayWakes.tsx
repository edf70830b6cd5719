import { useState } from 'react';

import {
  Button,
  Field,
  Fill,
  IconButton,
  Row,
  Stack,
  Text,
  TimePicker,
  WeekdayPicker,
} from '../../components';
import { shortWeekdayName, weekdayName } from '../../utils/planning/days';
import type { FieldErrors } from '../../utils/format/faults';
import { type Context, type Wake, WEEKDAYS } from '../../utils/planning/types';

interface Props {
  context: Context;
  errors: FieldErrors;
  hour12: boolean;
  /** Also names the weekday's field, whose error is then cleared. */
  onChange: (fields: Partial<Context>, mended: string) => void;
}

export function WeekdayWakes({ context, errors, hour12, onChange }: Props) {
  const { weekdayWake, wakeBeforeOff, defaultWake } = context;
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const ringing = WEEKDAYS.filter((weekday) => weekdayWake[weekday] !== 'off');
  const usual = ringing.filter((weekday) => typeof weekdayWake[weekday] !== 'number');

  /** Null gives the weekday back to the usual time. */
  const set = (weekday: number, wake: Wake | null, more?: Partial<Context>) =>
    onChange({ weekdayWake: { ...weekdayWake, [weekday]: wake }, ...more }, `weekday${weekday}`);

  function toggle(weekday: number) {
    const wake = weekdayWake[weekday];
    if (wake === 'off') set(weekday, wakeBeforeOff?.[weekday] ?? null);
    else set(weekday, 'off', { wakeBeforeOff: { ...wakeBeforeOff, [weekday]: wake ?? undefined } });
  }

  return (
    <Stack $gap="s">
      <Field label="Mornings with an alarm">
        <WeekdayPicker
          label="Mornings with an alarm"
          chosen={ringing}
          onPress={toggle}
          testID="context-weekday-on"
        />
      </Field>
      {WEEKDAYS.map((weekday) => {
        const wake = weekdayWake[weekday];
        const error = errors[`weekday${weekday}`];
        return (
          typeof wake === 'number' && (
            <Field key={weekday} error={error}>
              <Row>
                <Text aria-hidden style={{ minWidth: 42 }}>
                  {shortWeekdayName(weekday)}
                </Text>
                <Fill>
                  <TimePicker
                    label={`Wake time on ${weekdayName(weekday)}`}
                    minutes={wake}
                    hour12={hour12}
                    invalid={Boolean(error)}
                    onChange={(minutes) => set(weekday, minutes)}
                    testID={`context-weekday-wake-${weekday}`}
                  />
                </Fill>
                <IconButton
                  icon="close"
                  label={`Usual time on ${weekdayName(weekday)}`}
                  onPress={() => set(weekday, null)}
                />
              </Row>
            </Field>
          )
        );
      })}
      {isChoosingDay ? (
        <Field label="Which morning differs?">
          <WeekdayPicker
            single
            label="Which morning differs?"
            weekdays={usual}
            chosen={[]}
            onPress={(weekday) => {
              setIsChoosingDay(false);
              set(weekday, defaultWake);
            }}
            testID="context-weekday-own"
          />
        </Field>
      ) : (
        usual.length > 0 && (
          <Button
            label="A different time on one day"
            icon="plus"
            kind="plain"
            onPress={() => setIsChoosingDay(true)}
            testID="context-own-time"
          />
        )
      )}
    </Stack>
  );
}
