import { View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Theme, type Tone } from '../theme';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** A coloured edge. */
  stripe?: Tone;
  stripeSide?: 'left' | 'top';
  /** Washes the whole card in a tone. */
  tone?: Tone;
  /** No padding or gap, for rows that reach the edges. */
  flush?: boolean;
  /** Makes the card one button, so it must hold no other control. */
  onPress?: () => void;
}

/** Children stand 12 apart. */
export function Card({
  stripe,
  stripeSide = 'left',
  tone,
  flush,
  onPress,
  style,
  children,
  ...rest
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Frame = onPress ? Touchable : View;
  const wash = tone && { backgroundColor: tones[tone].wash, borderColor: tones[tone].tint };
  return (
    <Frame
      {...rest}
      {...(onPress && { onPress })}
      style={[styles.card, !flush && styles.padded, wash, style]}
    >
      {children}
      {stripe && <View style={[styles[stripeSide], { backgroundColor: tones[stripe].accent }]} />}
    </Frame>
  );
}

/** The raised look: a hairline all round and a thicker lower edge. */
export const raisedSurface = ({ colors, shadow }: Theme): ViewStyle => ({
  backgroundColor: colors.card,
  borderWidth: 1,
  borderBottomWidth: 2.5,
  borderColor: colors.border,
  ...shadow.card,
});

const useStyles = makeStyles((theme) => ({
  card: { ...raisedSurface(theme), borderRadius: 22, overflow: 'hidden' },
  padded: { padding: theme.space.lg, gap: theme.space.md },
  left: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 5 },
  top: { position: 'absolute', left: 0, top: 0, right: 0, height: 4 },
}));
