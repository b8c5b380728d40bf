import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Icon, IconButton, Row, Stack, Text } from '..';
import { Bars, Lines, type Series } from './marks';
import { Plot, type PlotProps } from './Plot';

interface ChartCardProps extends Pick<PlotProps, 'yRange' | 'yLabel'> {
  title: string;
  subtitle: string;
  kind: 'lines' | 'bars';
  /** `tick` is the short name on the axis. */
  slots: { name: string; tick: string }[];
  series: Series[];
}

const MOST_TICKS = { lines: 4, bars: 6 };

/** A chart that spells out the slot last tapped, and can be read as a table instead. */
export function ChartCard({ title, subtitle, kind, slots, series, yRange, yLabel }: ChartCardProps) {
  const { t } = useTranslation('reports');
  const [asTable, setAsTable] = useState(false);
  const [tapped, setTapped] = useState(Infinity);
  const latest = Math.max(0, ...slots.map((_, slot) => (series[0]?.values[slot] === null ? 0 : slot)));
  const chosen = tapped < slots.length ? tapped : latest;
  const tickStep = Math.ceil(slots.length / MOST_TICKS[kind]);
  const wordsAt = (slot: number) =>
    series.map(({ name, texts }) => (series.length > 1 ? `${name} ${texts[slot]}` : texts[slot]));
  const Marks = kind === 'lines' ? Lines : Bars;

  return (
    <Card stripe={series[0]?.tone} stripeSide="top" role="group" aria-label={title}>
      <Row>
        <Stack gap={0} grow>
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
        <IconButton
          variant="tinted"
          icon={asTable ? 'stats-chart-outline' : 'list-outline'}
          label={t(asTable ? 'chart.asChart' : 'chart.asTable')}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
      {asTable ? (
        slots.map(({ name }, slot) => <DetailRow key={slot} label={name} value={wordsAt(slot).join('\n')} />)
      ) : (
        <>
          <Plot
            label={slots.map(({ name }, slot) => `${name}: ${wordsAt(slot).join(', ')}`).join('. ')}
            xLabels={slots.map(({ tick }, slot) => ((slots.length - 1 - slot) % tickStep ? '' : tick))}
            yRange={yRange}
            yLabel={yLabel}
            chosen={chosen}
            onChoose={setTapped}
          >
            {(scale) => <Marks series={series} scale={scale} baseline={yRange[0]} />}
          </Plot>
          <Stack gap={2} role="status" aria-live="polite">
            <Text variant="caption">{slots[chosen]?.name}</Text>
            <Row wrap gap={0} style={{ columnGap: 12 }}>
              {series.map(({ name, tone }, index) => (
                <Row key={name} gap="xs">
                  <Icon name={index ? 'ellipse-outline' : 'ellipse'} size={11} color={tone} />
                  <Text variant="label">{wordsAt(chosen)[index]}</Text>
                </Row>
              ))}
            </Row>
          </Stack>
        </>
      )}
    </Card>
  );
}
