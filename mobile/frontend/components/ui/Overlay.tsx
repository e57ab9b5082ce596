import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { DialogLayer, useDialogLayer } from '@/context/DialogContext';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A window above the app for as long as it is mounted. Android's back closes its dialog first, then it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { dialog, covered } = useDialogLayer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides a covered window from screen readers by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={() => (dialog ? dialog.onDismiss() : onClose())}
    >
      <DialogLayer dialog={dialog}>{children}</DialogLayer>
    </Modal>
  );
}
