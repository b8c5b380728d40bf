import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// react-native-web gives the space bar to buttons alone, but checkboxes, switches and tabs need it too.
const spaceBar = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** A pressable that shows the press. It is a button unless given another `role`. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && spaceBar)}
      {...rest}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
