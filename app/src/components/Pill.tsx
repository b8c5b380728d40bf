import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, solid }: PillProps) {
  const styles = useStyles();
  const colors = useTheme().tones[tone];
  const ink = solid ? 'onSolid' : tone;
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: solid ? colors.solid : colors.tint }]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <Text variant="small" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A count on a corner of an icon. Whatever holds it speaks the count. */
export function Badge({ count, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="small" color="onSolid" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space, tones }) => ({
  // Keeps the pill as wide as its text, in a column as well as in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
  badge: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: tones.danger.solid,
  },
}));
