import { View } from 'react-native';

import { Button, Chip, Chips, ErrorText, Remark, Row, Sheet, Stack, WakeDial } from '../../components';
import type { Change } from '../../hooks/useChange';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { outcomeWords } from '../../utils/format/cells';
import { longDate, nightName, shortDate } from '../../utils/format/dates';
import { reasonWords } from '../../utils/format/reasons';
import { contextIdOf, usualPlan } from '../../utils/planning/plans';
import { BreakLink } from './BreakLink';
import { WaysBack } from './WaysBack';

interface Props {
  change: Change;
  onSwap: () => void;
  close: () => void;
}

/** All that comes and goes stands above the dial. The sheet grows upwards, so nothing moves under the finger. */
export function ChangeForm({ change, onSwap, close }: Props) {
  const { date, plan, preview, errors } = change;
  const { contexts, hour12, today } = useSnapshot((snapshot) => ({
    contexts: snapshot.contexts,
    hour12: snapshot.hour12,
    today: snapshot.now.date,
  }));
  const first = useFirstMorning();
  const usual = usualPlan(plan);
  const usualName = contexts.find(({ id }) => id === contextIdOf(usual))?.name;
  const usually =
    usual.kind === 'ask'
      ? ''
      : ` · usually ${[usualName, outcomeWords(usual, hour12)].filter(Boolean).join(' ')}`;
  const needsExplaining =
    plan.reason.code === 'alarmKept' || (plan.kind === 'ask' && plan.reason.code !== 'noRule');
  const isOff = preview.kind === 'off';
  const isSwitchedOff = ['skipped', 'answeredNoAlarm'].includes(preview.reason.code);

  return (
    <Sheet
      title={longDate(date)}
      subtitle={
        date < first ? `${shortDate(first)} keeps its own alarm` : `After ${nightName(date, today)}${usually}`
      }
      onClose={close}
      actions={
        <Button label="Save" onPress={async () => (await change.save()) && close()} testID="override-save" />
      }
    >
      {needsExplaining && (
        <Remark icon="info" tone="answer">
          {reasonWords(plan, { contexts, hour12 })}
        </Remark>
      )}
      {plan.inBreak && <BreakLink ruleId={plan.inBreak.id} />}
      {isOff && !isSwitchedOff && (
        <Remark icon="bellOff" tone="soft">
          {preview.inBreak?.wake === 'off'
            ? 'This break has no alarm. Enter a time to be woken.'
            : 'This weekday is off there. Enter a time to be woken.'}
        </Remark>
      )}
      <WaysBack change={change} close={close} />
      <ErrorText message={errors.form ?? errors.day ?? errors.time} />
      {change.offersToday && (
        <Chips label="Which day" centred>
          <Chip
            label={`Today, ${shortDate(today)}`}
            selected={change.chosenDate === today}
            onPress={() => change.pickDate(today)}
            testID="override-today"
          />
          <Chip
            label={`Tomorrow, ${shortDate(first)}`}
            selected={change.chosenDate === first}
            onPress={() => change.pickDate(first)}
            testID="override-tomorrow"
          />
        </Chips>
      )}
      <View style={{ opacity: isOff ? 0.6 : 1 }}>
        <WakeDial
          label="Wake time"
          minutes={change.minutes}
          hour12={hour12}
          invalid={Boolean(errors.time)}
          onChange={change.setMinutes}
          testID="override-time"
        />
      </View>
      <Stack $gap="s">
        <Chips label="Place" centred>
          {contexts.map(({ id, name, colour }) => (
            <Chip
              key={id}
              label={name}
              colour={colour}
              selected={id === change.contextId}
              onPress={() => change.pickContext(id)}
              testID={`override-context-${name}`}
            />
          ))}
        </Chips>
        <Row $wrap style={{ justifyContent: 'center' }}>
          <Chip
            label="No alarm"
            role="checkbox"
            selected={isOff}
            onPress={() => change.setOff(!isSwitchedOff)}
            testID="override-off"
          />
          <Chip label="Swap" aria-label="Swap with another morning" onPress={onSwap} testID="override-swap" />
        </Row>
      </Stack>
    </Sheet>
  );
}
