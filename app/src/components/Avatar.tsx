import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { scriptOf, useTheme, type Tone } from '../theme';
import { Text } from './Text';

function initials(name: string) {
  const words = name.trim().split(/\s+/);
  // Two Devanagari letters would read as a word.
  const ends =
    words.length > 1 && scriptOf(name) === 'latin' ? [words[0], words[words.length - 1]] : [words[0]];
  return ends
    .map((word = '') => [...word][0])
    .join('')
    .toUpperCase();
}

/** Initials on a colour that stays the same for a name, unless `tone` sets it. */
export function Avatar({ name, size = 46, tone }: { name: string; size?: number; tone?: Tone }) {
  const { avatars, tones } = useTheme();
  const backgroundColor = tone
    ? tones[tone].solid
    : avatars[sumBy([...name], (letter) => letter.charCodeAt(0)) % avatars.length];
  return (
    <View
      aria-hidden
      style={[styles.square, { width: size, height: size, borderRadius: size * 0.33, backgroundColor }]}
    >
      <Text
        variant={size >= 56 ? 'title' : size >= 40 ? 'subheading' : 'label'}
        color="onSolid"
        allowFontScaling={false}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
