import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = {
  Inter_500Medium,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_700Bold,
};

export type Weight = 'regular' | 'bold' | 'heavy';
export type Script = 'latin' | 'devanagari';

const faces: Record<Weight, Record<Script, keyof typeof fontFiles>> = {
  regular: { latin: 'Inter_500Medium', devanagari: 'NotoSansDevanagari_500Medium' },
  bold: { latin: 'Inter_700Bold', devanagari: 'NotoSansDevanagari_700Bold' },
  heavy: { latin: 'Inter_800ExtraBold', devanagari: 'NotoSansDevanagari_700Bold' },
};

export const scriptOf = (text: string): Script => (/[\u0900-\u097F]/.test(text) ? 'devanagari' : 'latin');

/** A browser falls back letter by letter; a phone takes one family for the whole text. */
export const fontFamily = (weight: Weight, script: Script = 'latin') =>
  Platform.OS === 'web'
    ? `${faces[weight].latin}, ${faces[weight].devanagari}, sans-serif`
    : faces[weight][script];

export const typeScale = {
  figure: { size: 32, line: 38, tracking: -1, weight: 'heavy', ink: 'heading' },
  display: { size: 26, line: 32, tracking: -0.7, weight: 'heavy', ink: 'heading' },
  title: { size: 21, line: 27, tracking: -0.5, weight: 'heavy', ink: 'heading' },
  heading: { size: 18, line: 24, tracking: -0.3, weight: 'heavy', ink: 'heading' },
  subheading: { size: 16, line: 22, tracking: -0.2, weight: 'bold', ink: 'heading' },
  body: { size: 15, line: 22, tracking: -0.1, weight: 'regular', ink: 'body' },
  label: { size: 13, line: 18, tracking: 0, weight: 'bold', ink: 'body' },
  caption: { size: 13, line: 18, tracking: 0, weight: 'regular', ink: 'muted' },
  small: { size: 11, line: 15, tracking: 0, weight: 'bold', ink: 'muted' },
  capital: { size: 11, line: 15, tracking: 0.9, weight: 'bold', ink: 'muted' },
} as const;

export type TextVariant = keyof typeof typeScale;

export function typeStyle(variant: TextVariant, script: Script): TextStyle {
  const { size, line, tracking, weight } = typeScale[variant];
  const family = fontFamily(weight, script);
  if (script === 'devanagari') {
    // Vowel signs stand above and below the letters, and tracking would break the line that joins them.
    const fontSize = Math.max(size, 12);
    return { fontFamily: family, fontSize, lineHeight: Math.round(fontSize * 1.5) };
  }
  return {
    fontFamily: family,
    fontSize: size,
    lineHeight: line,
    letterSpacing: tracking,
    textTransform: variant === 'capital' ? 'uppercase' : 'none',
  };
}
