import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { makeStyles, nativeDriver, useReducedMotion } from '../theme';
import { AvoidKeyboard } from './keyboard';

interface OverlayProps {
  label: string;
  place: 'centre' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

// iOS shows no modal while another is still animating away, so the Modal's own animation stays off.
function useEntrance() {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(Number(still)));
  useEffect(() => {
    if (!still) Animated.timing(opacity, { toValue: 1, duration: 180, ...nativeDriver }).start();
  }, [opacity, still]);
  return { opacity, translateY: opacity.interpolate({ inputRange: [0, 1], outputRange: [32, 0] }) };
}

/** The scrim under a dialog or a sheet. A tap on it, Back and Escape all close it. */
export function Overlay({ label, place, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const { opacity, translateY } = useEntrance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View style={[styles.layer, { opacity, transform: [{ translateY }] }]}>
        <AvoidKeyboard style={[styles.layer, styles[place]]}>{children}</AvoidKeyboard>
      </Animated.View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  bottom: { justifyContent: 'flex-end' },
}));
