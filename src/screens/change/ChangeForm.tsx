import { View } from 'react-native';

import { Button, Chip, Chips, ErrorText, Field, Remark, Row, Sheet, Text, WakeDial } from '../../components';
import { useChange } from '../../hooks/useChange';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { outcomeWords } from '../../utils/format/cells';
import { longDate, nightName, shortDate } from '../../utils/format/dates';
import { reasonWords } from '../../utils/format/reasons';
import { contextIdOf, usualPlan } from '../../utils/planning/plans';
import { space, target } from '../../utils/theme/theme';

const LINK = { kind: 'plain', height: target.least, style: { paddingHorizontal: space.s } } as const;

interface Props {
  date: string;
  onSwap: () => void;
  close: () => void;
}

export function ChangeForm({ date, onSwap, close }: Props) {
  const change = useChange(date);
  const { plan, inputs, errors } = change;
  const { contexts, decisions } = inputs;
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const today = useSnapshot(({ now }) => now.date);
  const first = useFirstMorning();
  const usual = usualPlan(plan);
  const usualName = contexts.find(({ id }) => id === contextIdOf(usual))?.name;
  const usually =
    usual.kind === 'ask'
      ? ''
      : ` · usually ${[usualName, outcomeWords(usual, hour12)].filter(Boolean).join(' ')}`;
  const isSwapped = decisions.some((decision) => decision.date === date && decision.swap);
  const explanation =
    plan.reason.code === 'alarmKept' || (plan.kind === 'ask' && plan.reason.code !== 'noRule')
      ? reasonWords(plan, { contexts, hour12 })
      : null;

  return (
    <Sheet
      title={longDate(change.day === 'today' ? today : date)}
      subtitle={
        change.day === 'today'
          ? `${shortDate(first)} keeps its own alarm`
          : `After ${nightName(date, today)}${usually}`
      }
      onClose={close}
      actions={
        <>
          <ErrorText message={errors.form ?? errors.day} />
          <Button
            label="Save"
            onPress={async () => (await change.save()) && close()}
            testID="override-save"
          />
        </>
      }
    >
      {explanation && (
        <Remark icon="info" tone="answer">
          {explanation}
        </Remark>
      )}
      <Field error={errors.time}>
        <View style={{ opacity: change.isOff ? 0.6 : 1 }}>
          <WakeDial
            label="Wake time"
            minutes={change.minutes}
            hour12={hour12}
            invalid={Boolean(errors.time)}
            onChange={change.setMinutes}
            testID="override-time"
          />
        </View>
        {change.isDayOff && (
          <Text preset="caption" tone="answer" centred>
            This weekday is off there. Enter a time to be woken.
          </Text>
        )}
      </Field>
      {change.couldBeToday && (
        <Chips label="Which day" centred>
          <Chip
            label={`Today, ${shortDate(today)}`}
            selected={change.day === 'today'}
            onPress={() => change.pickDay('today')}
            testID="override-today"
          />
          <Chip
            label={`Tomorrow, ${shortDate(date)}`}
            selected={change.day === 'tomorrow'}
            onPress={() => change.pickDay('tomorrow')}
            testID="override-tomorrow"
          />
        </Chips>
      )}
      <Chips label="Place" centred>
        {contexts.map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            colour={colour}
            selected={!change.isOff && id === change.contextId}
            onPress={() => change.pickContext(id)}
            testID={`override-context-${name}`}
          />
        ))}
        <Chip label="No alarm" selected={change.isOff} onPress={change.switchOff} testID="override-off" />
      </Chips>
      <Row $wrap style={{ gap: 0, justifyContent: 'space-evenly' }}>
        <Button
          {...LINK}
          label="Swap"
          aria-label="Swap with another morning"
          icon="repeat"
          onPress={onSwap}
          testID="override-swap"
        />
        {plan.source !== 'auto' && (
          <Button
            {...LINK}
            label={isSwapped ? 'Put both back' : 'Put back'}
            icon="undo"
            onPress={async () => (await change.putBack()) && close()}
            testID="override-put-back"
          />
        )}
      </Row>
    </Sheet>
  );
}
