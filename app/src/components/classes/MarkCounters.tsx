import { MARKS, type Mark, type MarkCounts } from '@takhti/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '..';
import { makeStyles, useTheme, type Tone } from '../../theme';
import { MARK_LOOK } from './markLook';

const CounterLabel = memo(function CounterLabel({
  mark,
  tone,
  large,
}: {
  mark: Mark;
  tone: Tone;
  large?: boolean;
}) {
  const { t } = useTranslation('classes');
  return (
    <Text variant={large ? 'capital' : 'small'} color={tone}>
      {t(`mark.${mark}`)}
    </Text>
  );
});

const Counter = memo(function Counter({
  mark,
  count,
  large,
}: {
  mark: Mark;
  count: number;
  large?: boolean;
}) {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const tone = count ? MARK_LOOK[mark].tone : 'neutral';
  const { wash, tint } = useTheme().tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`counted.${mark}`, { count })}
      style={[styles.counter, large && styles.large, { backgroundColor: wash, borderColor: tint }]}
    >
      <Text variant={large ? 'title' : 'subheading'} weight="heavy" color={tone}>
        {count}
      </Text>
      <CounterLabel mark={mark} tone={tone} large={large} />
    </View>
  );
});

export function MarkCounters({ counts, large }: { counts: MarkCounts; large?: boolean }) {
  return (
    <Row align="stretch">
      {MARKS.map((mark) => (
        <Counter key={mark} mark={mark} count={counts[mark]} large={large} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ touch }) => ({
  counter: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    minHeight: touch,
    borderRadius: 14,
    borderWidth: 1.5,
  },
  large: { flexDirection: 'column', flexWrap: 'nowrap', paddingVertical: 6 },
}));
