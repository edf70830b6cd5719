import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip, Chips, Field, Remark, Row, Rows, SectionRow, Stack, TimePicker } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { FieldErrors } from '../../utils/format/faults';
import { kindWakeWords } from '../../utils/format/kindWakes';
import { formatTime } from '../../utils/planning/time';
import type { Context, DayKind, KindWake } from '../../utils/planning/types';
import { delaysNothing, SUNDAY, wakeOn } from '../../utils/planning/wakes';
import { laterWeekend } from '../../utils/planning/weekTimes';
import { space } from '../../utils/theme/theme';

const TIMELESS = ['sunday', 'off', undefined] as const;
const HALF_A_ROW = { flexGrow: 1, flexBasis: '45%' } as const;

interface Props {
  dayKind: DayKind;
  /** A wake's error is under its place's id. */
  errors: FieldErrors;
  onChange: (wakes: DayKind['wakes'], contextId: string) => void;
}

function sundayWords(context: Context, hour12: boolean) {
  const wake = wakeOn(context, SUNDAY);
  if (wake === 'off') return t`As on Sunday: no alarm`;
  const time = formatTime(wake, hour12);
  return t`As on Sunday: ${time}`;
}

function PlaceWake({ context, dayKind: { sort, wakes }, errors, onChange }: Props & { context: Context }) {
  const { id, name, colour, defaultWake } = context;
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const [lastTime, setLastTime] = useState(sort === 'holiday' ? laterWeekend(context) : defaultWake);
  const wake = wakes[id];
  const hasTime = typeof wake === 'number';
  const words = wake === 'sunday' ? sundayWords(context, hour12) : kindWakeWords(wake, hour12);

  function set(to: KindWake | undefined) {
    if (hasTime && !Number.isNaN(wake)) setLastTime(wake);
    const { [id]: _, ...others } = wakes;
    onChange(to === undefined ? others : { ...others, [id]: to }, id);
  }

  return (
    <View style={{ paddingBottom: isOpen || errors[id] ? space.m : 0 }}>
      <Field error={errors[id]}>
        <Stack $gap="xs">
          <Row $wrap style={{ rowGap: 0 }}>
            <SectionRow
              title={name}
              tone={colour}
              detail={hasTime ? undefined : words}
              icon={isOpen ? 'up' : 'down'}
              aria-expanded={isOpen}
              onPress={() => setIsOpen(!isOpen)}
              style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale }}
              testID={`kind-place-${name}`}
            />
            {hasTime && (
              <View style={{ width: 132 * fontScale, maxWidth: '100%', marginVertical: 6 }}>
                <TimePicker
                  label={t`Wake time: ${name}`}
                  minutes={wake}
                  hour12={hour12}
                  invalid={Boolean(errors[id])}
                  onChange={set}
                  testID={`kind-wake-${name}`}
                />
              </View>
            )}
          </Row>
          {isOpen && (
            <Chips label={name}>
              <Chip
                label={t({ message: 'A time', comment: 'Choice: wake at a time of day' })}
                selected={hasTime}
                onPress={() => hasTime || set(lastTime)}
                style={HALF_A_ROW}
                testID={`kind-time-${name}`}
              />
              {TIMELESS.map((each) => (
                <Chip
                  key={each ?? 'usual'}
                  label={kindWakeWords(each, hour12)}
                  selected={wake === each}
                  onPress={() => set(each)}
                  style={HALF_A_ROW}
                  testID={`kind-${each ?? 'usual'}-${name}`}
                />
              ))}
            </Chips>
          )}
        </Stack>
      </Field>
    </View>
  );
}

/** What a kind of day does at each place: a time, no alarm, as on Sunday or as usual. */
export function KindWakes(props: Props) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const { sort, wakes } = props.dayKind;
  const isEarlier = ({ id, defaultWake }: Context) =>
    typeof wakes[id] === 'number' && wakes[id] < defaultWake;
  return (
    <Stack $gap="s">
      <Rows>
        {contexts.map((context) => (
          <PlaceWake key={context.id} context={context} {...props} />
        ))}
      </Rows>
      {sort === 'holiday' && contexts.some(isEarlier) && (
        <Remark icon="info" tone="soft">{t`A holiday never wakes you earlier than usual.`}</Remark>
      )}
      {sort === 'holiday' && delaysNothing(props.dayKind, contexts) && (
        <Remark icon="info" tone="answer">
          {t`That is no later than usual. For a lie-in, choose a later time or no alarm.`}
        </Remark>
      )}
    </Stack>
  );
}
