import { scoreTrendOf, type StudentReport } from '@takhti/domain';
import { Group, ListRow, Pill, Text } from '..';
import { dotted, useFormat } from '../../locales';
import { ChartCard } from '../charts/ChartCard';
import { percentText } from './percent';
import { reportWords } from './reportWords';

export function ScoreCards({ report }: { report: StudentReport }) {
  const format = useFormat();
  const { t, taken } = reportWords(format.language);
  const { scores, tests, batches } = report;
  const trend = scoreTrendOf(report);
  const series = [
    { name: t('scored'), tone: 'primary' as const, values: trend.map(({ own }) => own) },
    { name: t('batchAverage'), tone: 'neutral' as const, values: trend.map(({ batch }) => batch) },
  ];
  return (
    <>
      <Group>
        <ListRow
          plain
          title={t('testAverage')}
          subtitle={dotted(taken(scores), scores.outOf > 0 && `${scores.scored}/${scores.outOf}`)}
          trailing={
            <Text variant="title" color="primary">
              {percentText(scores.percent)}
            </Text>
          }
        />
        {tests.map(({ id, title, date, batch, marks, maxMarks, standing }) => (
          <ListRow
            plain
            key={id}
            title={title}
            subtitle={dotted(
              format.day(date, 'short'),
              batches.length > 1 && batch,
              standing && t('standing', standing),
            )}
            trailing={
              marks === null ? (
                <Pill tone="danger" label={t('classes:mark.absent')} />
              ) : (
                <Text variant="subheading">{`${marks}/${maxMarks}`}</Text>
              )
            }
          />
        ))}
      </Group>
      {trend.length > 1 && (
        <ChartCard
          kind="lines"
          title={t('scoreTrend')}
          subtitle={t('outOfHundred')}
          slots={trend.map(({ title, date }) => ({ name: title, tick: format.day(date, 'short') }))}
          series={series
            .filter(({ values }) => values.some((value) => value !== null))
            .map((it) => ({ ...it, texts: it.values.map(percentText) }))}
          yRange={[0, 100]}
          yLabel={percentText}
        />
      )}
    </>
  );
}
