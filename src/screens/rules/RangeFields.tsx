import { Chip, Chips, Choice, Field, Input, Stack, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { REPEAT_NAMES } from '../../utils/format/rules';
import { formatTime } from '../../utils/planning/time';
import { RANGE_REPEATS, type Wake } from '../../utils/planning/types';
import type { FieldsProps } from './editorDraft';
import { OneContext } from './RuleContexts';
import { StartAndEnd } from './RuleDates';

const LIE_IN = 8 * 60 + 30;

function KeepsLater({ draft: { keepsLater }, errors, change, time }: FieldsProps & { time: string }) {
  const label = `Some of these mornings are usually later than ${time}`;
  return (
    <Field label={label} error={errors.keepsLater}>
      <Stack $gap="xs" role="radiogroup" aria-label={label}>
        <Choice
          label="Keep their later times"
          selected={keepsLater === true}
          onPress={() => change({ keepsLater: true })}
          testID="rule-later-keep"
        />
        <Choice
          label={`Wake at ${time} on those too`}
          selected={keepsLater === false}
          onPress={() => change({ keepsLater: false })}
          testID="rule-later-wake"
        />
      </Stack>
    </Field>
  );
}

export function RangeFields(props: FieldsProps) {
  const { draft, errors, change } = props;
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { wake = null, repeat = null, needsAlarm } = draft;
  const hasTime = typeof wake === 'number';
  // Another time is asked about afresh: 05:00 with the later mornings kept would wake nobody.
  const choose = (chosen: Wake | null) =>
    change({ wake: chosen, needsAlarm: false, ...(chosen !== wake && { keepsLater: null }) }, 'contextIds');
  return (
    <>
      <StartAndEnd {...props} required />
      <Field label="Alarm" error={errors.wake}>
        <Chips label="Alarm">
          <Chip
            label="As usual"
            selected={wake === null && !needsAlarm}
            onPress={() => choose(null)}
            testID="rule-wake-usual"
          />
          <Chip
            label="No alarm"
            selected={wake === 'off'}
            onPress={() => choose('off')}
            testID="rule-wake-off"
          />
          <Chip
            label="Wake at"
            selected={hasTime}
            onPress={() => choose(hasTime ? wake : LIE_IN)}
            testID="rule-wake-one"
          />
        </Chips>
        {hasTime && (
          <TimePicker
            label="Wake time"
            minutes={wake}
            hour12={hour12}
            invalid={Boolean(errors.wake)}
            onChange={choose}
            testID="rule-wake"
          />
        )}
      </Field>
      {hasTime && (props.asksAboutLater || draft.keepsLater) && (
        <KeepsLater {...props} time={formatTime(wake, hour12)} />
      )}
      <Field label="Name (optional)" error={errors.name}>
        <Input
          aria-label="Name"
          placeholder="Winter break"
          value={draft.name ?? ''}
          invalid={Boolean(errors.name)}
          onChangeText={(name) => change({ name })}
          testID="rule-name"
        />
      </Field>
      <OneContext {...props} optional={wake !== null || needsAlarm} />
      <Field label="Repeats">
        <Chips label="Repeats">
          <Chip label="Once" selected={repeat === null} onPress={() => change({ repeat: null }, 'endDate')} />
          {RANGE_REPEATS.map((each) => (
            <Chip
              key={each}
              label={REPEAT_NAMES[each]}
              selected={repeat === each}
              onPress={() => change({ repeat: each })}
              testID={`rule-repeat-${each}`}
            />
          ))}
        </Chips>
      </Field>
    </>
  );
}
