import { useEffect } from 'react';

import { IconButton, Row } from '../../components';
import { useRing } from '../../hooks/useRing';
import type { ScreenProps } from '../routes';
import { RingView } from './RingView';

export function RingScreen({ navigation }: ScreenProps<'Ring'>) {
  const ring = useRing();
  const ended = ring === null;
  useEffect(() => {
    if (ended) navigation.goBack();
  }, [ended, navigation]);
  const back = (
    <Row>
      <IconButton icon="back" label="Back" onPress={navigation.goBack} />
    </Row>
  );
  return ring && <RingView ring={ring} menu={back} />;
}
