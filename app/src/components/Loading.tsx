import { range } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue } from 'react-native';
import { nativeDriver, useReducedMotion, useTheme } from '../theme';
import { Card } from './Card';
import { Row, Stack } from './Layout';

function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  const { tones } = useTheme();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.2));
  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number) => Animated.timing(opacity, { toValue, duration: 900, ...nativeDriver });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(0.2)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  const borderRadius = Math.min(height / 2, 15);
  return (
    <Animated.View style={{ width, height, opacity, borderRadius, backgroundColor: tones.neutral.accent }} />
  );
}

/** Grey rows that stand where a list will be. */
export function Loading({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} gap={10}>
      {range(rows).map((row) => (
        <Card key={row}>
          <Row gap="md">
            <Skeleton width={44} height={44} />
            <Stack gap="sm" grow>
              <Skeleton width="60%" />
              <Skeleton width="85%" height={10} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
