import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { IconSquare, type IconName } from './Icon';
import { Row } from './Layout';
import { useLayout } from './page';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** Letters times font size that fit a third of a small phone. */
const NARROW_ROOM = 136;
const ROOMY_FROM = 1000;

/** A figure on a solid colour. `compact` fits three across a phone. */
export function StatTile({
  label,
  value,
  tone = 'info',
  onPress,
  compact,
}: StatProps & { onPress?: () => void; compact?: boolean }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Frame = onPress ? Touchable : View;
  const narrow = useLayout().pageWidth < ROOMY_FROM && compact;
  return (
    <Frame
      {...(onPress && { onPress })}
      style={[styles.tile, narrow && styles.compact, { backgroundColor: tones[tone].deep }]}
    >
      <View style={styles.moon} />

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
    </Frame>
  );
}

export function SmallStat({
  label,
  value,
  icon,
  tone,
  caption,
}: StatProps & { icon: IconName; caption: string }) {
  return (
    <Card style={useStyles().small}>
      <Row>
        <IconSquare icon={icon} tone={tone} size={28} />
        <Text variant="label" grow>
          {label}
        </Text>
      </Row>
      <View>
        <Text variant="title">{value}</Text>
        <Text variant="caption">{caption}</Text>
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
  small: { flexGrow: 1, gap: 6, padding: space.md },
}));
