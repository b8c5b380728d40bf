import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type Tone } from '../theme';

interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  /** The spoken name. */
  label: string;
  tone?: Tone;
}

const percentOf = (value: number) => Math.round(clamp(value || 0, 0, 1) * 100);

const spoken = (label: string, percent: number) =>
  ({
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  }) as const;

export function ProgressBar({
  value,
  label,
  tone = 'primary',
  height = 6,
}: ProgressProps & { height?: number }) {
  const { tones } = useTheme();
  const percent = percentOf(value);
  return (
    <View {...spoken(label, percent)} style={{ borderRadius: height, backgroundColor: tones.neutral.tint }}>
      <View
        style={{ width: `${percent}%`, height, borderRadius: height, backgroundColor: tones[tone].accent }}
      />
    </View>
  );
}

/** Its children, such as the percentage, sit in the middle. */
export function Ring({
  value,
  label,
  tone = 'primary',
  size = 96,
  children,
}: ProgressProps & { size?: number; children?: ReactNode }) {
  const { tones } = useTheme();
  const percent = percentOf(value);
  const centre = size / 2;
  const strokeWidth = size / 10;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const round = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View {...spoken(label, percent)} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tones.neutral.tint} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].accent}
              strokeLinecap="round"
              strokeDasharray={`${(round * percent) / 100} ${round}`}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
