import { holidayOn, isLockedFor, MARKS, refOf, type BatchClass } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Pill, Row, Text, useDialog } from '../../../../components';
import { MARK_LOOK } from '../../../../components/classes/markLook';
import { StatusPill } from '../../../../components/classes/StatusPill';
import { DayTile } from '../../../../components/classes/Tiles';
import { useClassWords } from '../../../../components/classes/useClassWords';
import { useActor, useBook, useSaveOrTell, useToday } from '../../../../hooks';
import { dotted, useFormat } from '../../../../locales';
import { useStack } from '../../../../navigation';
import { useNotices } from './useNotices';

function CancelOrRestore({ batch, session }: BatchClass) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const today = useToday();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const notices = useNotices(batch);
  const when = `${format.day(session.date, 'weekday')}, ${format.time(session.startTime)}`;

  async function cancel() {
    const isMarked = session.status === 'held';
    const quietly = { value: 'quietly', label: t('schedule.cancel'), tone: 'danger' } as const;
    const andTell = { value: 'andTell', label: t('schedule.cancelAndTell'), variant: 'danger' } as const;
    const choice = await dialog.choose({
      title: t('schedule.cancelTitle'),
      message: t(isMarked ? 'schedule.cancelMarked' : 'schedule.cancelMessage', { when }),
      tone: 'danger',
      cancelLabel: t('schedule.keep'),
      options: isMarked || session.date < today ? [{ ...quietly, variant: 'danger' }] : [andTell, quietly],
    });
    if (choice && (await save('class.cancel', refOf(session))).ok && choice === 'andTell')
      notices.compose(notices.cancelled(session));
  }

  return session.cancelledBy ? (
    <IconButton
      icon="arrow-undo"
      variant="tinted"
      label={t('schedule.restoreOf', { when })}
      onPress={() => save('class.restore', refOf(session))}
    />
  ) : (
    <IconButton
      icon="close-circle-outline"
      variant="plain"
      tone="neutral"
      label={t('schedule.cancelOf', { when })}
      onPress={cancel}
    />
  );
}

export function ScheduleRow({ batch, session }: BatchClass) {
  const { t } = useTranslation('classes');
  const words = useClassWords();
  const book = useBook();
  const today = useToday();
  const stack = useStack();
  const { date, status, cancelledBy, extra } = session;
  const holiday = cancelledBy === 'holiday' ? holidayOn(book, batch.id, date) : undefined;
  const mayChange = !isLockedFor(useActor(), date, today) && !holiday;
  const hasCome = date <= today;
  const hasStatus = hasCome || status === 'cancelled';
  return (
    <ListRow
      title={dotted(words.weekday(date), words.hours(session))}
      subtitle={holiday?.reason}
      leading={<DayTile day={date} tone={cancelledBy ? 'neutral' : extra ? 'violet' : 'primary'} />}
      muted={status === 'cancelled'}
      onPress={hasCome ? () => stack.navigate('AttendanceSheet', refOf(session)) : undefined}
      actions={mayChange && <CancelOrRestore batch={batch} session={session} />}
    >
      {(hasStatus || extra) && (
        <Row wrap gap={6}>
          {status === 'held'
            ? MARKS.filter((mark) => session[mark]).map((mark) => (
                <Text key={mark} variant="label" color={MARK_LOOK[mark].tone}>
                  {t(`counted.${mark}`, { count: session[mark] })}
                </Text>
              ))
            : hasStatus && <StatusPill session={session} />}
          {extra && <Pill label={t('status.extra')} tone="violet" />}
        </Row>
      )}
    </ListRow>
  );
}
