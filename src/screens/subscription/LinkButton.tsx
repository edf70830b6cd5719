import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Linking } from 'react-native';

import { Button, ErrorText, Stack } from '../../components';
import { space, target } from '../../utils/theme/theme';

interface Props {
  label: string;
  url: string;
  kind?: 'plain' | 'quiet';
  testID?: string;
}

/** Opens a page outside the app, or gives its address if nothing on the phone can. */
export function LinkButton({ url, kind = 'plain', ...rest }: Props) {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Stack style={{ gap: space.xs, maxWidth: '100%' }}>
      <Button
        role="link"
        kind={kind}
        height={kind === 'plain' ? target.least : target.home}
        onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}
        {...rest}
      />
      <ErrorText message={hasFailed ? t`That could not be opened. It is at ${url}` : undefined} />
    </Stack>
  );
}
