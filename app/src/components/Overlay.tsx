import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { makeStyles, useReducedMotion } from '../theme';
import { AvoidKeyboard } from './keyboard';

interface OverlayProps {
  label: string;
  place: 'centre' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

/** The scrim under a dialog or a sheet. A tap on it, Back and Escape all close it. */
export function Overlay({ label, place, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animation}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AvoidKeyboard style={[styles.frame, styles[place]]}>{children}</AvoidKeyboard>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', paddingHorizontal: 20 },
  bottom: { justifyContent: 'flex-end' },
}));
