import { countDays, holidaysOf, type Batch, type Holiday } from '@takhti/domain';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, List, ListRow, Pill, Row, useDialog } from '../../../../components';
import { DayTile } from '../../../../components/classes/Tiles';
import { useActor, useBook, useSaveOrTell, useToday } from '../../../../hooks';
import { useFormat } from '../../../../locales';
import { HolidaySheet } from './HolidaySheet';

function HolidayRow({ holiday: { id, batchId, date, endDate, reason } }: { holiday: Holiday }) {
  const { t } = useTranslation(['classes', 'common']);
  const format = useFormat();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const isOwner = useActor().role === 'owner';
  const isOver = endDate < useToday();
  const days = countDays(date, endDate);
  const dates = days > 1 ? `${format.day(date, 'short')} – ${format.day(endDate)}` : format.day(date);

  async function remove() {
    const confirmed = await dialog.confirm({
      title: t('holidays.removeTitle'),
      message: t(batchId ? 'holidays.removeBatch' : 'holidays.removeInstitute', { dates }),
      tone: 'danger',
      confirmLabel: t('common:remove'),
    });
    if (confirmed) await save('holiday.remove', { holidayId: id });
  }

  return (
    <ListRow
      title={reason || t('status.holiday')}
      subtitle={dates}
      leading={<DayTile day={date} tone={isOver ? 'neutral' : 'warning'} />}
      muted={isOver}
      actions={
        isOwner && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            tone="danger"
            label={t('holidays.removeOf', { dates })}
            onPress={remove}
          />
        )
      }
    >
      <Row wrap gap="xs">
        <Pill
          label={t(batchId ? 'holidays.batch' : 'holidays.institute')}
          tone={batchId ? 'primary' : 'violet'}
        />
        {days > 1 && <Pill label={t('holidays.days', { count: days })} />}
      </Row>
    </ListRow>
  );
}

export function HolidaysTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation('classes');
  const today = useToday();
  const isOwner = useActor().role === 'owner';
  const [adding, setAdding] = useState(false);
  const [over, coming] = partition(holidaysOf(useBook(), batch.id), ({ endDate }) => endDate < today);
  return (
    <>
      <List
        data={[...coming, ...over.reverse()]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HolidayRow holiday={item} />}
        header={
          isOwner && (
            <Button
              label={t('holidays.add')}
              icon="add"
              variant="secondary"
              small
              onPress={() => setAdding(true)}
            />
          )
        }
        empty={
          <EmptyState
            icon="sunny-outline"
            tone="warning"
            title={t('holidays.none')}
            message={t(isOwner ? 'holidays.noneMessage' : 'holidays.noneTutor')}
          />
        }
      />
      {adding && <HolidaySheet batch={batch} onClose={() => setAdding(false)} />}
    </>
  );
}
