import { useEffect } from 'react';

import { IconButton, Row } from '../../components';
import { useHasRing } from '../../hooks/useRing';
import type { ScreenProps } from '../routes';
import { RingView } from './RingView';

export function RingScreen({ navigation }: ScreenProps<'Ring'>) {
  const ended = !useHasRing();
  useEffect(() => {
    if (ended) navigation.goBack();
  }, [ended, navigation]);
  const back = (
    <Row>
      <IconButton icon="back" label="Back" onPress={navigation.goBack} />
    </Row>
  );
  return <RingView top={back} />;
}
