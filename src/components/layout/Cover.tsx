import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's Back, and a browser's Escape. */
  onBack: () => void;
  children: ReactNode;
}

/** Fills the window over whatever is open, which stays as it is beneath. */
export function Cover({ label, onBack, children }: Props) {
  // An iPhone does not present a Modal while a sheet is up.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
