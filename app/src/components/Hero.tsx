import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';

/** A screen's one gradient panel. Text on it takes `color="onSolid"` or `"onSolidSoft"`. */
export function Hero({ tone, style, children, ...rest }: ViewProps & { tone?: Tone }) {
  const styles = useStyles();
  const { brand, tones } = useTheme();
  const colors = tone ? ([tones[tone].solid, tones[tone].deep] as const) : brand.gradient;
  return (
    <LinearGradient
      {...rest}
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      <View style={styles.moon} />
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: { gap: space.sm, padding: 20, borderRadius: radius.hero, overflow: 'hidden' },
  moon: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 190,
    height: 190,
    borderRadius: 95,
    backgroundColor: colors.sheen,
  },
}));
