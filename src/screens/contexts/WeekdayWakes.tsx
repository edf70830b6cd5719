import { Card, Field, Fill, Row, Text, TimePicker, Toggle } from '../../components';
import { shortWeekdayName } from '../../utils/format/rules';
import { weekdayName } from '../../utils/planning/days';
import { wakeOn } from '../../utils/planning/planMorning';
import { type Context, type Wake, WEEKDAYS } from '../../utils/planning/types';
import type { FieldErrors } from '../../utils/planning/validation';

interface Props {
  context: Context;
  errors: FieldErrors;
  hour12: boolean;
  /** Null gives the weekday back to the usual time. */
  onChange: (weekday: number, wake: Wake | null) => void;
}

export function WeekdayWakes({ context, errors, hour12, onChange }: Props) {
  return (
    <Field label="Day by day" hint="Give a morning its own time, or switch it off for no alarm.">
      <Card $gap="s">
        {WEEKDAYS.map((weekday) => {
          const wake = wakeOn(context, weekday);
          const error = errors[`weekday${weekday}`];
          return (
            <Field key={weekday} error={error}>
              <Row>
                <Text aria-hidden style={{ minWidth: 42 }}>
                  {shortWeekdayName(weekday)}
                </Text>
                <Fill>
                  {wake === 'off' ? (
                    <Text tone="soft" style={{ paddingLeft: 13 }}>
                      No alarm
                    </Text>
                  ) : (
                    <TimePicker
                      label={`Wake time on ${weekdayName(weekday)}`}
                      minutes={wake}
                      hour12={hour12}
                      muted={wake === context.defaultWake}
                      invalid={Boolean(error)}
                      onChange={(minutes) =>
                        onChange(weekday, minutes === context.defaultWake ? null : minutes)
                      }
                      testID={`context-weekday-wake-${weekday}`}
                    />
                  )}
                </Fill>
                <Toggle
                  label={`Alarm on ${weekdayName(weekday)}`}
                  hideLabel
                  on={wake !== 'off'}
                  onChange={(on) => onChange(weekday, on ? null : 'off')}
                  testID={`context-weekday-on-${weekday}`}
                />
              </Row>
            </Field>
          );
        })}
      </Card>
    </Field>
  );
}
