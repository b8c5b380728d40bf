import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme, type Space } from '../theme';
import { useLayout } from './page';

/** xs 4, sm 8, md 12, lg 16, xl 24, xxl 32, or a number. */
type Gap = Space | number;

interface StackProps extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

function useGap(gap: Gap) {
  const { space } = useTheme();
  return typeof gap === 'number' ? gap : space[gap];
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  const flow = { gap: useGap(gap), alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, gap = 'sm', align = 'center', ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const keyOf = (child: ReactNode, index: number) => (isValidElement(child) ? child.key : index);

interface GridProps {
  columns?: number;
  /** Columns on a wide page. */
  wideColumns?: number;
  gap?: Gap;
  /** A cell widens rather than break its text, and the cells of a short row widen to fill it. */
  fill?: boolean;
  children: ReactNode;
}

/** Cells of equal width, one for each child. */
export function Grid({ columns = 2, wideColumns = columns, gap = 'md', fill, children }: GridProps) {
  const { wide, largeText } = useLayout();
  const half = useGap(gap) / 2;
  const count = wide ? wideColumns : Math.max(1, columns - Number(largeText));
  const width = `${Math.floor(10000 / count) / 100}%` as const;
  const cell = {
    padding: half,
    ...(fill ? ({ minWidth: width, maxWidth: '100%', flexGrow: 1 } as const) : { width }),
  };
  return (
    <View style={[styles.row, styles.wrap, { margin: -half }]}>
      {Children.toArray(children).map((child, index) => (
        <View key={keyOf(child, index)} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface ColumnsProps {
  /** Each column's share of the width, such as [2, 3]. */
  weights?: number[];
  gap?: Gap;
  children: ReactNode;
}

/** Children stand side by side on a wide page, and one under another on a phone. */
export function Columns({ weights, gap = 'lg', children }: ColumnsProps) {
  const { wide } = useLayout();
  return (
    <Stack gap={wide ? 'xl' : gap} style={wide && styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={keyOf(child, index)} style={wide && { flex: weights?.[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
