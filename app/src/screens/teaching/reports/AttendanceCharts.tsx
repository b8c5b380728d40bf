import { attendancePercent, attendedOf, heldOf, type Analytics } from '@takhti/domain';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Stack, Text } from '../../../components';
import { ChartCard } from '../../../components/charts/ChartCard';
import { AttendanceBar } from '../../../components/reports/AttendanceBar';
import { percentText } from '../../../components/reports/percent';
import { TruncatedList } from '../../../components/reports/TruncatedList';
import { useFormat } from '../../../locales';

export function AttendanceTrend({ weeks }: Pick<Analytics, 'weeks'>) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const values = weeks.map(attendancePercent);
  const known = values.filter((value) => value !== null);
  if (!known.length) {
    return (
      <Card>
        <EmptyState
          compact
          icon="pulse-outline"
          title={t('analytics.noAttendance')}
          message={t('analytics.noAttendanceHint')}
        />
      </Card>
    );
  }
  // From zero, a fall from 92% to 84% would look flat.
  const floor = Math.min(60, 20 * Math.floor(Math.min(...known) / 20));
  const texts = weeks.map((week) =>
    heldOf(week)
      ? t('analytics.weekValue', {
          percent: attendancePercent(week),
          attended: attendedOf(week),
          marks: heldOf(week),
        })
      : t('analytics.closed'),
  );
  return (
    <ChartCard
      kind="lines"
      title={t('analytics.trend')}
      subtitle={t('analytics.lastWeeks', { weeks: weeks.length })}
      slots={weeks
        .map(({ monday }) => format.day(monday, 'short'))
        .map((day) => ({ name: t('analytics.weekOf', { day }), tick: day }))}
      series={[{ name: t('attendance'), tone: 'primary', values, texts }]}
      yRange={[floor, 100]}
      yLabel={percentText}
    />
  );
}

const INITIAL_BATCH_COUNT = 8;

export function AttendanceByBatch({ batches }: Pick<Analytics, 'batches'>) {
  const { t } = useTranslation('reports');
  if (!batches.length) return null;
  return (
    <Card stripe="violet" stripeSide="top" role="group" aria-label={t('analytics.byBatch')}>
      <Stack gap={0}>
        <Text variant="subheading" role="heading" aria-level={2}>
          {t('analytics.byBatch')}
        </Text>
        <Text variant="caption">{t('analytics.lowestFirst')}</Text>
      </Stack>
      <TruncatedList initialCount={INITIAL_BATCH_COUNT}>
        {sortBy(batches, [attendancePercent]).map((batch) => (
          <AttendanceBar key={batch.id} name={batch.name} counts={batch} />
        ))}
      </TruncatedList>
    </Card>
  );
}
