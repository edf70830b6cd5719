import { Platform } from 'react-native';

import { Text } from '../../components';
import { useAppState } from '../../hooks/useSnapshot';

/** Both sentences take the same room, so that the tap that allows sound moves no button. */
export function PreviewCaption() {
  const muted = useAppState(({ snapshot }) => snapshot?.hindrances.includes('soundBlocked'));
  if (Platform.OS !== 'web') return null;
  return (
    <Text preset="caption" tone="soft" centred>
      {'This preview rings only while its tab is open.\n'}
      <Text preset="caption" tone={muted ? 'answer' : 'soft'}>
        {muted ? 'Tap anywhere to allow its sound.' : 'Its sound is on.'}
      </Text>
    </Text>
  );
}
