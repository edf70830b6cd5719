import { t } from '@lingui/core/macro';

import { Intro, Scene, StatusLine, StopCard, Stack, Village } from '../../components';
import { useEndTestRing } from '../../hooks/useTestRing';

export function TestRingScene() {
  return (
    <Scene
      village={<Village houses={[{ id: 'here', colour: 'amber', lit: true }]} />}
      pinned={<StopCard onStop={useEndTestRing()} />}
    >
      <Stack $gap="s" $centred testID="test-ring-ringing">
        <StatusLine icon="bell" tone="answer">{t`Ringing`}</StatusLine>
        <Intro title={t`This is a test`}>{t`Your real alarm stays as it is.`}</Intro>
      </Stack>
    </Scene>
  );
}
