import { mapValues, memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily, inkColor, scriptOf, typeScale, typeStyle, useTheme } from '../theme';
import type { Ink, Script, TextVariant, Weight } from '../theme';

export interface TextProps extends NativeTextProps {
  /** figure 32, display 26, title 21, heading 18, subheading 16, body 15, label and caption 13, small and capital 11. */
  variant?: TextVariant;
  color?: Ink;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
  /** Struck through, as a voided amount is. */
  struck?: boolean;
}

const ownText = (children: ReactNode): string =>
  typeof children === 'string' ? children : Array.isArray(children) ? children.map(ownText).join('') : '';

export function Text({ variant = 'body', color, weight, align, grow, struck, style, ...rest }: TextProps) {
  const theme = useTheme();
  const script = scriptOf(ownText(rest.children));
  const { size, ink } = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={size > 20 ? 1.3 : 2}
      {...rest}
      style={[
        variants[script][variant],
        getColorStyle(inkColor(theme, color ?? ink)),
        weight && getFontStyle(fontFamily(weight, script)),
        align && { textAlign: align },
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

// A registered style is processed once, and an inline style on every render.
const getColorStyle = memoize((color: string) => StyleSheet.create({ text: { color } }).text);
const getFontStyle = memoize((family: string) => StyleSheet.create({ text: { fontFamily: family } }).text);

const sheetFor = (script: Script) =>
  StyleSheet.create(mapValues(typeScale, (_, name) => typeStyle(name, script)));
const variants = { latin: sheetFor('latin'), devanagari: sheetFor('devanagari') };
const styles = StyleSheet.create({ grow: { flex: 1 }, struck: { textDecorationLine: 'line-through' } });
