import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Text } from '../../components';
import { useAppState } from '../../hooks/useSnapshot';
import { space } from '../../utils/theme/theme';

/** Both sentences take the same room, so that the tap that allows sound moves no button. */
export function PreviewCaption() {
  const muted = useAppState(({ snapshot }) => snapshot?.hindrances.includes('soundBlocked'));
  if (Platform.OS !== 'web') return null;
  return (
    <Text preset="caption" tone="soft" centred style={{ marginTop: space.xs, fontSize: 12, lineHeight: 16 }}>
      {t`This preview rings only while its tab is open.`}
      {'\n'}
      <Text preset="caption" tone={muted ? 'answer' : 'soft'} style={{ fontSize: 12, lineHeight: 16 }}>
        {muted ? t`Tap anywhere to allow its sound.` : t`Its sound is on.`}
      </Text>
    </Text>
  );
}
