import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable that shows the press. It is a button unless given another `role`. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.8 }, shrunk: { transform: [{ scale: 0.98 }] } });
