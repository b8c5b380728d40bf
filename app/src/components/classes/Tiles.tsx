import { monthOf, type ClockTime, type Day } from '@takhti/domain';
import { View } from 'react-native';
import { Text } from '..';
import { useFormat } from '../../locales';
import { makeStyles, useTheme, type Tone } from '../../theme';

function Tile({ figure, unit, tone }: { figure?: string; unit?: string; tone: Tone }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Text variant="subheading" weight="heavy" color={tone}>
        {figure}
      </Text>
      <Text variant="capital" color={tone}>
        {unit}
      </Text>
    </View>
  );
}

export function TimeTile({ time, tone }: { time: ClockTime; tone: Tone }) {
  const [figure, unit] = useFormat().time(time).split(' ');
  return <Tile figure={figure} unit={unit} tone={tone} />;
}

export function DayTile({ day, tone }: { day: Day; tone: Tone }) {
  const month = useFormat().month(monthOf(day), 'name');
  return <Tile figure={String(Number(day.slice(-2)))} unit={month} tone={tone} />;
}

const useStyles = makeStyles(({ radius, space }) => ({
  tile: {
    minWidth: 56,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
}));
