import { useNavigation } from '@react-navigation/native';

import { Button, ConfirmedButton, Row } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { morningName, shortDate } from '../../utils/format/dates';
import type { Navigation } from '../routes';

const UNDO_LABELS = { prompt: 'Undo answer', override: 'Undo change', skip: 'Undo' };

export function MorningActions({ morning, submit }: { morning: HomeMorning; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const { date, source, kind } = morning;
  const name = useSnapshot(({ now }) => morningName(date, now.date));
  const undo = source !== 'auto' && {
    label: UNDO_LABELS[source],
    onPress: () => submit({ type: 'undo', date, source }),
    testID: 'home-undo',
  };
  const override = {
    label: 'Override',
    onPress: () => navigation.navigate('Override', morning),
    testID: 'home-override',
  };

  if (kind === 'off') {
    return (
      <>
        {undo && <Button kind="outlined" {...undo} />}
        <Button kind={undo ? 'plain' : 'outlined'} {...override} />
      </>
    );
  }
  return (
    <>
      <Button kind="outlined" {...override} />
      <Row $wrap style={{ gap: 0, justifyContent: 'space-evenly' }}>
        {undo && <Button kind="plain" {...undo} style={{ paddingHorizontal: 8 }} />}
        <ConfirmedButton
          label={`Skip ${name}`}
          tone="soft"
          question={{
            title: `Skip ${name}?`,
            detail: `No alarm will ring on ${shortDate(date)}. Later mornings stay as planned.`,
            confirmLabel: 'Skip the alarm',
            cancelLabel: 'Keep the alarm',
          }}
          onPress={() =>
            submit({ type: 'decide', decision: { date, source: 'skip', contextId: null, wakeMinutes: null } })
          }
          style={{ paddingHorizontal: 8 }}
          testID="home-skip"
        />
      </Row>
    </>
  );
}
