import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { inkColor, makeStyles, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'success' | 'danger' | 'ghost';
  /** The colour of a secondary or ghost button. */
  tone?: Tone;
  icon?: IconName;
  small?: boolean;
  /** Shows a loader and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a Row's width equally. */
  grow?: boolean;
  /** The spoken name, when the label alone is ambiguous, as in a list. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that a Notice, an EmptyState, a SectionHeading or a toast draws in its own way. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', tone = 'primary', icon, small, busy, disabled, grow } = props;
  const styles = useStyles();
  const theme = useTheme();
  const fill = variant === 'secondary' || variant === 'ghost' ? undefined : theme.tones[variant].solid;
  const ink = fill ? 'onSolid' : tone;
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        variant === 'secondary' && { backgroundColor: theme.tones[tone].tint },
        !!fill && [styles.raised, { backgroundColor: fill }],
        !!fill && !small && !disabled && { boxShadow: `0 5px 14px ${fill}40` },
        disabled && styles.disabled,
        grow && styles.grow,
        props.style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={small ? 17 : 20} color={ink} />}
        <Text variant={small ? 'label' : 'subheading'} color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={inkColor(theme, ink)} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  button: {
    minHeight: 54,
    minWidth: touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  small: { minHeight: touch, paddingHorizontal: space.md, borderRadius: 14 },
  raised: { borderBottomWidth: 3, borderColor: colors.shade },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
  grow: { flex: 1 },
}));
