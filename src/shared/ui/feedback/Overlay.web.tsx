import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { COLUMN, makeStyles } from '../../theme/theme';
import type { OverlayProps } from './Overlay';

/** A browser reads a dialog's name by itself when focus enters it. */
export function readFromHere(): void {}

/** Unlike Paper's, this modal has the dialog role, holds the focus and closes on Escape. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.bottom}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <View style={styles.content}>{children}</View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bottom: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { width: '100%', maxWidth: COLUMN, maxHeight: '96%' },
}));
