import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { daysIntoWeek } from '../../utils/format/cells';
import { idOn, nextChoice, painted, type Painting, resized, shifted } from '../../utils/patterns/painting';
import { addDays } from '../../utils/planning/days';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../../utils/planning/ruleTypes/cycle';
import type { ContextColour, Plan } from '../../utils/planning/types';
import { target } from '../../utils/theme/theme';
import { Button, IconButton } from '../controls/Button';
import { Chip, Chips } from '../controls/Chip';
import { Field } from '../forms/Form';
import { Input } from '../forms/Input';
import { Row } from '../layout/boxes';
import { GridKey } from './GridKey';
import { type GridLook, MorningGrid } from './MorningGrid';

/** A short cycle is drawn several times over, so that its rhythm shows. */
const LEAST_DAYS = 14;

const wrongLength = () => t`Enter a number from ${MIN_CYCLE_DAYS} to ${MAX_CYCLE_DAYS}.`;

interface Props {
  /** One with the id null makes "nothing" a choice. */
  choices: { id: string | null; name: string; colour?: ContextColour }[];
  /** It has no ids while the typed length cannot be used. */
  painting: Painting;
  onChange: (painting: Painting) => void;
  /** The first morning in view. */
  from: string;
  firstWeekday: number;
  look: Omit<GridLook, 'contexts'>;
  /** The mornings from `from` on, for their wake times. Without it the grid has the bands alone. */
  plansOf?: (count: number) => Plan[];
  words: Record<'length' | 'fill' | 'paint' | 'hint' | 'move' | 'earlier' | 'later', string>;
  error?: string | undefined;
  /** Its controls' ids begin with this. */
  testID: string;
  /** Each choice's id is this and its name. */
  choiceID?: string;
}

/** Paints a cycle of any length on real dates, with any named, coloured choices. */
export function CyclePainter({
  choices,
  painting,
  onChange,
  from,
  firstWeekday,
  look,
  plansOf,
  words,
  error,
  testID,
  choiceID = `${testID}-first`,
}: Props) {
  const { ids } = painting;
  const [typed, setTyped] = useState(ids.length > 0 ? String(ids.length) : '');
  const [cutOff, setCutOff] = useState<Painting['ids']>([]);
  const [brush, setBrush] = useState<string | null>();
  const [isTyping, setIsTyping] = useState(false);
  const isChosen = (id: string | null) => choices.some((choice) => choice.id === id);
  const hasGaps = !ids.every(isChosen);

  function resize(text: string) {
    const length = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    const result = resized(
      painting,
      cutOff,
      length >= MIN_CYCLE_DAYS && length <= MAX_CYCLE_DAYS ? length : 0,
      from,
    );
    setTyped(text);
    setCutOff(result.cutOff);
    onChange(result.painting);
  }
  const step = (by: number) =>
    resize(String(Math.min(MAX_CYCLE_DAYS, Math.max(MIN_CYCLE_DAYS, (Number(typed) || 0) + by))));

  function choose(id: string | null) {
    setBrush(id);
    if (!hasGaps) return;
    const filled = (each: Painting['ids']) => each.map((old) => (isChosen(old) ? old : id));
    setCutOff(filled);
    onChange({ ...painting, ids: filled(ids) });
  }

  function onPress(morning: string) {
    const old = idOn(painting, morning);
    onChange(
      painted(painting, morning, brush === undefined || brush === old ? nextChoice(choices, old) : brush),
    );
  }

  const lead = daysIntoWeek(from, firstWeekday);
  const count = Math.ceil((lead + Math.max(ids.length, LEAST_DAYS)) / 7) * 7 - lead + 1;
  const bandsAlone = () =>
    Array.from({ length: count }, (_, day) => ({ contextId: idOn(painting, addDays(from, day)) }));
  const plans = ids.length === 0 ? [] : plansOf && !hasGaps ? plansOf(count) : bandsAlone();
  const contexts = choices.flatMap(({ id, name, colour }) => (id && colour ? { id, name, colour } : []));
  const brushLabel = hasGaps ? words.fill : words.paint;
  const slim = { kind: 'quiet', height: target.least, style: { flexGrow: 1 } } as const;
  return (
    <>
      <Field
        label={words.length}
        error={ids.length === 0 && (error || !isTyping) ? wrongLength() : undefined}
      >
        <Row>
          <IconButton
            icon="minus"
            label={t({ message: 'Shorter', comment: 'Takes a day off the cycle' })}
            onPress={() => step(-1)}
            testID={`${testID}-shorter`}
          />
          <Input
            aria-label={words.length}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            value={typed}
            invalid={ids.length === 0}
            onChangeText={resize}
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
            style={{ width: 88, textAlign: 'center' }}
            testID={`${testID}-length`}
          />
          <IconButton
            icon="plus"
            label={t({ message: 'Longer', comment: 'Adds a day to the cycle' })}
            onPress={() => step(1)}
            testID={`${testID}-longer`}
          />
        </Row>
      </Field>
      {ids.length > 0 && (
        <>
          <Field label={brushLabel} hint={words.hint} error={error}>
            <Chips label={brushLabel}>
              {choices.map(({ id, name, colour }) => (
                <Chip
                  key={id}
                  label={name}
                  colour={colour}
                  selected={id === brush}
                  onPress={() => choose(id)}
                  testID={`${choiceID}-${name}`}
                />
              ))}
            </Chips>
          </Field>
          <MorningGrid
            from={from}
            plans={plans.slice(0, -1)}
            after={plans.at(-1)}
            firstWeekday={firstWeekday}
            look={{ ...look, contexts, onPress }}
          />
          <GridKey contexts={contexts} />
          {!hasGaps && (
            <Field label={words.move}>
              <Row $wrap>
                <Button
                  {...slim}
                  label={words.earlier}
                  onPress={() => onChange(shifted(painting, -1))}
                  testID={`${testID}-earlier`}
                />
                <Button
                  {...slim}
                  label={words.later}
                  onPress={() => onChange(shifted(painting, 1))}
                  testID={`${testID}-later`}
                />
              </Row>
            </Field>
          )}
        </>
      )}
    </>
  );
}
