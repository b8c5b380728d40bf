import {
  attendancePercent,
  heldOf,
  NO_MONEY,
  poolCounts,
  subtractMoney,
  sumMoney,
  type Analytics,
} from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Grid, SmallStat } from '../../../components';
import { percentText } from '../../../components/reports/percent';
import { useFormat } from '../../../locales';

/** What the charts below add up to. */
export function Headlines({ weeks, fees }: Pick<Analytics, 'weeks' | 'fees'>) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const marks = poolCounts(weeks);
  const months = fees?.months ?? [];
  const collected = sumMoney(months.map((month) => month.collected));
  const pending = subtractMoney(sumMoney(months.map((month) => month.expected)), collected);
  if (!heldOf(marks) && collected === NO_MONEY && pending === NO_MONEY) return null;
  const inWeeks = t('analytics.inWeeks', { weeks: weeks.length });
  const inMonths = t('analytics.ofMonths', { months: months.length });
  return (
    <Grid wideColumns={fees ? 4 : 2} gap="sm">
      <SmallStat
        icon="people"
        label={t('attendance')}
        value={percentText(attendancePercent(marks))}
        caption={inWeeks}
      />
      <SmallStat
        icon="close-circle"
        tone="warning"
        label={t('analytics.absences')}
        value={heldOf(marks) ? String(marks.absent) : '–'}
        caption={inWeeks}
      />
      {fees && (
        <SmallStat
          icon="wallet"
          tone="success"
          label={t('analytics.collected')}
          value={money(collected)}
          caption={inMonths}
        />
      )}
      {fees && (
        <SmallStat
          icon="hourglass"
          tone="danger"
          label={t('analytics.pending')}
          value={money(pending)}
          caption={inMonths}
        />
      )}
    </Grid>
  );
}
