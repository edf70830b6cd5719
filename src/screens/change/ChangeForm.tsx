import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Chip, Chips, Row, Sheet, Stack, WakeDial } from '../../components';
import type { Change } from '../../hooks/useChange';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { capitalise, longDate, shortDate } from '../../utils/format/dates';
import { BreakLink } from './BreakLink';
import { SheetMessage } from './SheetMessage';
import { WaysBack } from './WaysBack';

/** On a narrower screen some dates take two lines, and choosing a day would move the sheet. */
const ROOM_FOR_LONG_DATE = 375;

interface Props {
  change: Change;
  onSwap: () => void;
  /** Asks first if anything was entered. */
  onCancel: () => void;
  close: () => void;
}

/** The sheet never shrinks, and what comes and goes is below the dial, so nothing moves under the finger. */
export function ChangeForm({ change, onSwap, onCancel, close }: Props) {
  const { date, preview, errors, isSwitchedOff } = change;
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const dayKinds = useSnapshot((snapshot) => snapshot.dayKinds);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const today = useSnapshot(({ now }) => now.date);
  const first = useFirstMorning();
  const [minHeight, setMinHeight] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const isOff = preview.kind === 'off';

  return (
    <Sheet
      title={capitalise(width / fontScale < ROOM_FOR_LONG_DATE ? shortDate(date) : longDate(date))}
      onClose={onCancel}
      actions={
        <Button
          label={t`Save`}
          onPress={async () => (await change.save()) && close()}
          testID="override-save"
        />
      }
    >
      <Stack
        $gap="s"
        style={{ minHeight }}
        onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      >
        {change.offersToday && (
          <Chips label={t`Which day`} centred>
            <Chip
              label={t`Today`}
              aria-label={`${t`Today`}, ${shortDate(today)}`}
              selected={change.chosenDate === today}
              onPress={() => change.pickDate(today)}
              testID="override-today"
            />
            <Chip
              label={t`Tomorrow`}
              aria-label={`${t`Tomorrow`}, ${shortDate(first)}`}
              selected={change.chosenDate === first}
              onPress={() => change.pickDate(first)}
              testID="override-tomorrow"
            />
          </Chips>
        )}
        <SheetMessage change={change} />
        <View style={{ opacity: isOff ? 0.6 : 1 }}>
          <WakeDial
            label={t`Wake time`}
            minutes={change.minutes}
            hour12={hour12}
            invalid={Boolean(errors.time)}
            onChange={change.setMinutes}
            testID="override-time"
          />
        </View>
        <Chips label={t`Place`} centred>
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
        {dayKinds.length > 0 && (
          <Chips label={t`Kind of day`} role="group" centred>
            {dayKinds.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                role="checkbox"
                selected={preview.dayKinds?.some((each) => each.id === id) ?? false}
                onPress={() => change.pickKind(id)}
                testID={`override-kind-${name}`}
              />
            ))}
          </Chips>
        )}
        <Row $wrap style={{ justifyContent: 'center' }}>
          <Chip
            label={t`No alarm`}
            role="checkbox"
            selected={isOff}
            onPress={() => change.setOff(!isSwitchedOff)}
            testID="override-off"
          />
          <Chip
            label={t({ message: 'Swap', comment: 'A verb: exchange two mornings’ places' })}
            aria-label={t`Swap with another morning`}
            onPress={onSwap}
            testID="override-swap"
          />
        </Row>
        <BreakLink date={date} />
        <WaysBack change={change} close={close} />
      </Stack>
    </Sheet>
  );
}
