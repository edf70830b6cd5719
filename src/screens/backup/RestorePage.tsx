import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { Form, Page } from '../../components';
import type { Offer } from '../../hooks/useBackupRestore';
import { RestoreChoices } from './RestoreChoices';

/** For onboarding and damaged data, where there is no navigator to go back with. */
export function RestorePage({
  onBack,
  onRestored,
}: {
  onBack: () => void;
  onRestored?: (offer: Offer) => void;
}) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
    return () => subscription.remove();
  }, [onBack]);
  return (
    <Page title={t({ message: 'Restore', context: 'a backup' })} onBack={onBack}>
      <Form>
        <RestoreChoices onRestored={onRestored} />
      </Form>
    </Page>
  );
}
