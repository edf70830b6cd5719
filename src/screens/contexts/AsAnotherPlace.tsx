import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Chip, Chips, Field } from '../../components';
import { type Context, WEEKDAYS } from '../../utils/planning/types';
import { haveSameTimes, shifted } from '../../utils/planning/weekTimes';
import type { TimesProps } from './timesProps';

const SHIFTS = [
  { minutes: -30, label: msg`${{ minutes: 30 }} minutes earlier` },
  { minutes: -60, label: msg`1 hour earlier` },
  { minutes: 30, label: msg`${{ minutes: 30 }} minutes later` },
  { minutes: 60, label: msg`1 hour later` },
  { minutes: 0, label: msg`The same times` },
];

const SHARING = { flexGrow: 1 };

/** Fills in every time from another place's, once. The two are not tied afterwards. */
export function AsAnotherPlace({
  others,
  times,
  onChange,
}: Pick<TimesProps, 'times' | 'onChange'> & { others: Context[] }) {
  const [sourceId, setSourceId] = useState<string>();
  const source = others.find(({ id }) => id === sourceId);

  function copy(place: Context, minutes: number) {
    const copied = shifted(place, minutes);
    setSourceId(place.id);
    if (copied) onChange(copied, WEEKDAYS);
  }

  return (
    <Field label={t`Copy the times of another place`}>
      <Chips label={t`Copy the times of`}>
        {others.map((place) => (
          <Chip
            key={place.id}
            label={t({
              message: `As ${{ place: place.name }}`,
              comment: 'Takes the same times as this place',
            })}
            colour={place.colour}
            selected={place === source}
            onPress={() => copy(place, 0)}
            testID={`context-as-${place.name}`}
          />
        ))}
      </Chips>
      {source && (
        <Chips label={t`Earlier or later`}>
          {SHIFTS.map(({ minutes, label }) => {
            const copied = shifted(source, minutes);
            return (
              <Chip
                key={minutes}
                label={t(label)}
                selected={copied !== null && haveSameTimes(copied, times)}
                disabled={!copied}
                onPress={() => copy(source, minutes)}
                style={SHARING}
                testID={`context-shift-${minutes}`}
              />
            );
          })}
        </Chips>
      )}
    </Field>
  );
}
