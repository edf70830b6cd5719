import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Button, IconButton, Intro, Row, Rows, Scene, Stack, Text, Village } from '../../components';
import { useEndTestRing, useSecondsUntil, useTestRing } from '../../hooks/useTestRing';
import { target } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';
import { Finding } from './Finding';
import { Hindrances } from './Silencers';
import { TestRingButton } from './TestRingButton';
import { endings } from './testRingWords';

const waitingWords = () =>
  Platform.select({
    web: [t`Get ready`, t`On a phone you would lock it now. Here, keep this tab open.`] as const,
    default: [
      t`Lock your phone now`,
      t`It rings as on a real morning. Stop it there, and come back.`,
    ] as const,
  });

const house = (lit: boolean) => <Village houses={[{ id: 'here', colour: 'amber', lit }]} />;

function Countdown({ dueAt }: { dueAt: number }) {
  const seconds = useSecondsUntil(dueAt);
  return (
    <Stack $gap="xs" $centred accessible role="timer">
      <Text tone="soft">{seconds > 0 ? t`The test rings in` : t`Any moment now`}</Text>
      <Text preset="time" style={{ fontVariant: ['tabular-nums'] }} testID="test-ring-countdown">
        {t({ message: `${seconds} s`, comment: 'Seconds, in very large type' })}
      </Text>
    </Stack>
  );
}

/** The wait for a test ring, and afterwards what the app saw. The ring itself is the ring layer's. */
export function TestRingScreen({ navigation, route }: ScreenProps<'TestRing'>) {
  const ring = useTestRing();
  const end = useEndTestRing();
  const back = (
    <Row>
      <IconButton icon="back" label={t`Back`} onPress={navigation.goBack} testID="back" />
    </Row>
  );

  if (ring?.status === 'waiting' || ring?.status === 'ringing') {
    const [title, advice] = waitingWords();
    const cancel = () => (navigation.goBack(), void end());
    return (
      <Scene
        top={back}
        village={house(false)}
        pinned={<Button label={t`Cancel the test`} kind="quiet" onPress={cancel} testID="test-ring-cancel" />}
      >
        <Countdown key={ring.dueAt} dueAt={ring.dueAt} />
        <Intro title={title}>{advice}</Intro>
      </Scene>
    );
  }

  const ending = ring && endings()[ring.status];
  return (
    <Scene
      top={back}
      village={house(ring?.status === 'stopped')}
      actions={
        <>
          <TestRingButton
            label={t`Test again`}
            kind="quiet"
            ringStyle={route.params?.ringStyle}
            testID="test-ring-again"
          />
          <Button
            label={t`I heard nothing`}
            kind="plain"
            height={target.least}
            onPress={() => navigation.popTo('Help')}
            testID="test-ring-unheard"
          />
        </>
      }
      pinned={<Button label={t`Done`} onPress={navigation.goBack} testID="test-ring-done" />}
    >
      <Text preset="title" role="heading" centred>
        {ending?.title ?? t`Test ring`}
      </Text>
      <Rows testID="test-ring-result">
        {ending?.findings.map((finding, index) => (
          <Finding key={index} {...finding} />
        ))}
      </Rows>
      <Hindrances />
    </Scene>
  );
}
