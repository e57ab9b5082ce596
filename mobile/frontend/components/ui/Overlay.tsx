import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DialogLayer, useDialogLayer } from '@/context/DialogContext';
import { systemScreen } from '@/services/systemScreen';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

type WindowProps = OverlayProps & { covered: boolean };

function ModalWindow({ label, covered, onClose, children }: WindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Android hides a covered window from screen readers by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/**
 * A Modal that iOS removes while it presents a camera or another Modal dismisses that one in its place, and
 * stays behind to swallow every touch. This window presents nothing, so a live event can remove it at any time.
 * It is always drawn in front, and therefore steps aside for the system's screens.
 */
function IosWindow({ covered, onClose, children }: WindowProps) {
  const [aside, setAside] = useState(false);
  useEffect(() => systemScreen.subscribe(() => setAside(systemScreen.get())), []);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const inFront = !covered && !aside;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={inFront}>
      <View
        collapsable={false}
        aria-hidden={!inFront}
        onAccessibilityEscape={onClose}
        // A touch that nothing here takes would go to the row that opened the window.
        onStartShouldSetResponder={() => true}
        style={[styles.fill, aside && styles.aside]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const PlatformWindow = Platform.OS === 'ios' ? IosWindow : ModalWindow;

/** A window above the app for as long as it is mounted. Going back closes its dialog first, then it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { dialog, covered } = useDialogLayer();
  return (
    <PlatformWindow label={label} covered={covered} onClose={() => (dialog ? dialog.onDismiss() : onClose())}>
      <DialogLayer dialog={dialog}>{children}</DialogLayer>
    </PlatformWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aside: { opacity: 0, pointerEvents: 'none' },
});
