import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { inkColor, useTheme, type Ink, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

/** Always decorative: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'muted' }: { name: IconName; size?: number; color?: Ink }) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={inkColor(theme, color)} aria-hidden />;
}

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A white icon on the tone's full colour. */
  solid?: boolean;
}

export function IconSquare({ icon, tone = 'primary', size = 40, solid }: IconSquareProps) {
  const colors = useTheme().tones[tone];
  const backgroundColor = solid ? colors.solid : colors.tint;
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={solid ? 'onSolid' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
