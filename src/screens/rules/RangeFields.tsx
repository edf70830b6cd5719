import { Chip, Chips, Field, Input, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { REPEAT_NAMES } from '../../utils/format/rules';
import { RANGE_REPEATS } from '../../utils/planning/types';
import { OneContext } from './RuleContexts';
import { StartAndEnd } from './RuleDates';
import type { FieldsProps } from './RuleFields';

const LIE_IN = 8 * 60 + 30;

export function RangeFields(props: FieldsProps) {
  const { draft, errors, change } = props;
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { wake = null, repeat = null } = draft;
  const hasTime = typeof wake === 'number';
  return (
    <>
      <StartAndEnd {...props} required />
      <Field label="Alarm" error={errors.wake}>
        <Chips label="Alarm">
          <Chip
            label="As usual"
            selected={wake === null}
            onPress={() => change({ wake: null })}
            testID="rule-wake-usual"
          />
          <Chip
            label="No alarm"
            selected={wake === 'off'}
            onPress={() => change({ wake: 'off' }, 'contextIds')}
            testID="rule-wake-off"
          />
          <Chip
            label="One time"
            selected={hasTime}
            onPress={() => change({ wake: hasTime ? wake : LIE_IN }, 'contextIds')}
            testID="rule-wake-one"
          />
        </Chips>
        {hasTime && (
          <TimePicker
            label="Wake time"
            minutes={wake}
            hour12={hour12}
            invalid={Boolean(errors.wake)}
            onChange={(minutes) => change({ wake: minutes })}
            testID="rule-wake"
          />
        )}
      </Field>
      <OneContext {...props} optional={wake !== null} />
      <Chips label="Repeats" scrolls>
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
    </>
  );
}
