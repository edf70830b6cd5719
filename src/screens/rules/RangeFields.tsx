import { t } from '@lingui/core/macro';

import { Chip, Chips, Choice, Field, Input, Stack, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { repeatName } from '../../utils/format/rules';
import { formatTime } from '../../utils/planning/time';
import { RANGE_REPEATS, type Wake } from '../../utils/planning/types';
import type { FieldsProps } from './editorDraft';
import { OneContext } from './RuleContexts';
import { StartAndEnd } from './RuleDates';

const LIE_IN = 8 * 60 + 30;

interface YesOrNoProps extends FieldsProps {
  field: 'keepsLater' | 'overShifts';
  label: string;
  answers: { value: boolean; label: string; testID: string }[];
}

function YesOrNo({ draft, errors, change, field, label, answers }: YesOrNoProps) {
  return (
    <Field label={label} error={errors[field]}>
      <Stack $gap="xs" role="radiogroup" aria-label={label}>
        {answers.map(({ value, ...answer }) => (
          <Choice
            key={answer.testID}
            {...answer}
            selected={draft[field] === value}
            onPress={() => change({ [field]: value })}
          />
        ))}
      </Stack>
    </Field>
  );
}

export function RangeFields(props: FieldsProps) {
  const { draft, errors, change } = props;
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { wake = null, repeat = null, needsAlarm } = draft;
  const hasTime = typeof wake === 'number';
  const time = hasTime ? formatTime(wake, hour12) : '';
  // Another time is asked about afresh: 05:00 with the later mornings kept would wake nobody.
  const choose = (chosen: Wake | null) =>
    change({ wake: chosen, needsAlarm: false, ...(chosen !== wake && { keepsLater: null }) }, 'contextIds');
  return (
    <>
      <StartAndEnd {...props} required />
      <Field label={t`Alarm`} error={errors.wake}>
        <Chips label={t`Alarm`}>
          <Chip
            label={t`As usual`}
            selected={wake === null && !needsAlarm}
            onPress={() => choose(null)}
            testID="rule-wake-usual"
          />
          <Chip
            label={t`No alarm`}
            selected={wake === 'off'}
            onPress={() => choose('off')}
            testID="rule-wake-off"
          />
          <Chip
            label={t({ message: 'Wake at', comment: 'A time field follows' })}
            selected={hasTime}
            onPress={() => choose(hasTime ? wake : LIE_IN)}
            testID="rule-wake-one"
          />
        </Chips>
        {hasTime && (
          <TimePicker
            label={t`Wake time`}
            minutes={wake}
            hour12={hour12}
            invalid={Boolean(errors.wake)}
            onChange={choose}
            testID="rule-wake"
          />
        )}
      </Field>
      {hasTime && (props.asksAboutLater || draft.keepsLater) && (
        <YesOrNo
          {...props}
          field="keepsLater"
          label={t`Some of these mornings are usually later than ${time}`}
          answers={[
            { value: true, label: t`Keep their later times`, testID: 'rule-later-keep' },
            { value: false, label: t`Wake at ${time} on those too`, testID: 'rule-later-wake' },
          ]}
        />
      )}
      {wake !== null && (props.asksAboutShifts || draft.overShifts) && (
        <YesOrNo
          {...props}
          field="overShifts"
          label={t`You have shifts in this break`}
          answers={[
            {
              value: false,
              label: t({ message: 'They still ring', comment: 'The shifts’ alarms' }),
              testID: 'rule-shifts-ring',
            },
            { value: true, label: t`No shifts in this break`, testID: 'rule-shifts-off' },
          ]}
        />
      )}
      <Field label={t`Name (optional)`} error={errors.name}>
        <Input
          aria-label={t`Name`}
          placeholder={t`Winter break`}
          value={draft.name ?? ''}
          invalid={Boolean(errors.name)}
          onChangeText={(name) => change({ name })}
          testID="rule-name"
        />
      </Field>
      <OneContext {...props} optional={wake !== null || needsAlarm} />
      <Field label={t({ message: 'Repeats', comment: 'Field: how often these dates come again' })}>
        <Chips label={t({ message: 'Repeats', comment: 'Field: how often these dates come again' })}>
          <Chip
            label={t({ message: 'Once', comment: 'Does not repeat' })}
            selected={repeat === null}
            onPress={() => change({ repeat: null }, 'endDate')}
          />
          {RANGE_REPEATS.map((each) => (
            <Chip
              key={each}
              label={repeatName(each)}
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
