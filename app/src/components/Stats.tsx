import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Row } from './Layout';
import { useLayout } from './page';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  /** A short line under the figure. */
  caption?: string;
  onPress?: () => void;
}

/** Letters times font size that fit a third of a small phone. */
const NARROW_ROOM = 136;

/** A figure on a solid colour. `compact` fits three across a phone. */
export function StatTile({
  label,
  value,
  icon,
  tone = 'info',
  caption,
  onPress,
  compact,
}: StatProps & { compact?: boolean }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Frame = onPress ? Touchable : View;
  const narrow = !useLayout().wide && compact;
  return (
    <Frame
      {...(onPress && { onPress })}
      style={[styles.tile, narrow && styles.compact, { backgroundColor: tones[tone].deep }]}
    >
      <View style={styles.moon} />
      {icon && (
        <Row justify="space-between" style={styles.top}>
          <View style={styles.glass}>
            <Icon name={icon} size={18} color="onSolid" />
          </View>
          {onPress && <Icon name="chevron-forward" size={16} color="onSolidSoft" />}
        </Row>
      )}
      <Text variant="capital" color="onSolidSoft">
        {label}
      </Text>
      <Text
        variant={narrow ? 'subheading' : 'title'}
        weight="heavy"
        color="onSolid"
        style={narrow && { fontSize: Math.min(16, NARROW_ROOM / value.length) }}
      >
        {value}
      </Text>
      {!!caption && (
        <Text variant="caption" color="onSolidSoft">
          {caption}
        </Text>
      )}
    </Frame>
  );
}

export function SmallStat({ label, value, icon, tone, caption }: Omit<StatProps, 'onPress'>) {
  return (
    <Card style={useStyles().small}>
      <Row>
        {icon && <IconSquare icon={icon} tone={tone} size={28} />}
        <Text variant="label" grow>
          {label}
        </Text>
      </Row>
      <View>
        <Text variant="title">{value}</Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: space.lg,
    borderRadius: radius.xl,
    borderBottomWidth: 3,
    borderColor: colors.shade,
    overflow: 'hidden',
  },
  compact: { paddingHorizontal: 10, paddingVertical: space.md, borderRadius: radius.lg },
  moon: {
    position: 'absolute',
    top: -44,
    right: -36,
    width: 104,
    height: 104,
    borderRadius: 52,
    backgroundColor: colors.sheen,
  },
  top: { marginBottom: space.sm },
  glass: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.glass,
  },
  small: { flexGrow: 1, gap: 6, padding: space.md },
}));
