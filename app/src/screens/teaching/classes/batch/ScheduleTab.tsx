import {
  addDays,
  earlier,
  firstDayOf,
  lastDayOf,
  monthOf,
  RECENT_DAYS,
  recentFrom,
  scheduleOf,
  type Batch,
} from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, EmptyState, List, Remote } from '../../../../components';
import { useHistory, useToday } from '../../../../hooks';
import { ExtraClassSheet } from './ExtraClassSheet';
import { OlderSheets } from './OlderSheets';
import { ScheduleRow } from './ScheduleRow';

const PERIODS = ['upcoming', 'recent', 'older'] as const;
const FOUR_WEEKS = 28;

export function ScheduleTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation('classes');
  const today = useToday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>(batch.archived ? 'recent' : 'upcoming');
  const [daysAhead, setDaysAhead] = useState(FOUR_WEEKS);
  const [month, setMonth] = useState(() => monthOf(recentFrom(today)));
  const [adding, setAdding] = useState(false);
  const { from, to } = {
    upcoming: { from: today, to: addDays(today, daysAhead) },
    recent: { from: recentFrom(today), to: addDays(today, -1) },
    older: { from: firstDayOf(month), to: earlier(lastDayOf(month), today) },
  }[period];
  const history = useHistory(from < recentFrom(today) ? { of: 'batch', batchId: batch.id, from, to } : null);
  const sessions = useMemo(() => {
    // Without the older rows, a marked class would look unmarked.
    const inOrder = history.data ? scheduleOf(history.data, batch, from, to) : [];
    return period === 'upcoming' ? inOrder : inOrder.reverse();
  }, [history.data, batch, from, to, period]);

  const header = (
    <>
      <Chips
        label={t('detail.tabs.Schedule')}
        options={PERIODS.map((value) => ({ value, label: t(`schedule.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'older' ? (
        <OlderSheets batchId={batch.id} month={month} onMonth={setMonth} />
      ) : (
        !batch.archived && (
          <Button
            label={t('schedule.addExtra')}
            icon="add"
            variant="secondary"
            small
            onPress={() => setAdding(true)}
          />
        )
      )}
    </>
  );

  return (
    <>
      <List
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScheduleRow batch={batch} session={item} />}
        header={header}
        empty={
          <Remote compact state={history} offlineMessage={t('schedule.olderOffline', { count: RECENT_DAYS })}>
            {() => (
              <EmptyState
                compact
                icon="calendar-outline"
                title={t('schedule.none')}
                message={t('schedule.noneMessage')}
              />
            )}
          </Remote>
        }
        footer={
          period === 'upcoming' &&
          !batch.archived && (
            <Button
              label={t('schedule.more')}
              variant="ghost"
              small
              onPress={() => setDaysAhead(daysAhead + FOUR_WEEKS)}
            />
          )
        }
      />
      {adding && <ExtraClassSheet batch={batch} onClose={() => setAdding(false)} />}
    </>
  );
}
