import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { useLayout } from './page';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line, shown and searched in a picker's sheet. */
  hint?: string;
  count?: number;
}

interface ChipProps extends Pick<Option<unknown>, 'label' | 'icon' | 'count'> {
  onPress: () => void;
  selected?: boolean;
  /** A chip that only acts is a button; one that stays chosen is a radio or a checkbox. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Shows a caret, for a chip that opens a list. */
  opens?: boolean;
  /** No side padding, for a chip that fills a grid's cell. */
  tight?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  count,
  selected = false,
  role = 'button',
  opens,
  tight,
  ...control
}: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'body';
  const shownIcon = selected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      {...control}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, tight && styles.tight, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && <Text variant="caption">{count}</Text>}
        {opens && <Icon name="chevron-down" size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** The spoken name of the group. */
  label?: string;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

export function ChipRow({
  label,
  wrap: wrapAsked,
  role = 'group',
  children,
}: ChipRowProps & { role?: 'group' | 'radiogroup'; children: ReactNode }) {
  const styles = useStyles();
  // A mouse cannot scroll sideways.
  const wrap = useLayout().hasSidebar || wrapAsked;
  const row = (
    <View role={role} aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

export interface OneOfProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function Chips<Value>({ options, value, onChange, ...row }: OneOfProps<Value> & ChipRowProps) {
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, touch }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: touch,
    minWidth: touch,
    maxWidth: 300,
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 37,
    paddingHorizontal: 13,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tight: { gap: 2, paddingHorizontal: 0 },
  selected: { borderColor: tones.primary.accent, backgroundColor: tones.primary.tint },
  label: { flexShrink: 1 },
}));
