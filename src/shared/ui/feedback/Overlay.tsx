import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type HostInstance,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useTheme } from '../../theme/theme';
import { AboveKeyboard } from '../keyboard/AboveKeyboard';

export interface OverlayProps {
  title: string;
  /** Left out while the overlay must stay. */
  onClose?: () => void;
  children: ReactNode;
}

/** Moves a screen reader to an overlay's title. */
export function readFromHere(title: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(title, 'focus');
}

/** Dims the app and holds its content at the bottom. Back, or a tap outside, closes it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  // In points: on iOS, Paper splits this style over two views, and percentages go astray.
  const size = { width: useTheme().width, maxHeight: useWindowDimensions().height * 0.9 };
  // Paper fades in only a modal that was hidden first.
  const [visible, setVisible] = useState(false);
  useEffect(() => setVisible(true), []);
  return (
    <Portal>
      <AboveKeyboard style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible={visible}
            dismissable={!!onClose}
            onDismiss={onClose}
            overlayAccessibilityLabel="Close"
            style={styles.bottom}
            contentContainerStyle={[styles.content, size]}
          >
            {children}
          </Modal>
        </View>
      </AboveKeyboard>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  content: { flexShrink: 1 },
});
