import { countDays, isOpen, isOverdue, isPayableOnJoining, type Day, type Due } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '..';
import { useFormat } from '../../locales';

const STATUS_TONES = { pending: 'danger', partial: 'warning', paid: 'success', waived: 'neutral' } as const;

interface DueProps {
  due: Due;
  today: Day;
}

/** When an open due is, or was, to be paid. */
function DueTiming({ due, today }: DueProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  if (isOverdue(due, today))
    return <Pill tone="danger" label={t('due.overdue', { count: countDays(due.payBy, today) - 1 })} />;
  const day = format.day(due.payBy, 'short');
  return <Pill label={isPayableOnJoining(due) ? t('due.onJoining') : t('due.on', { day })} />;
}

/** `brief` leaves the status out, where the due stands for all that a student owes. */
export function DueStatus({ due, today, left, brief }: DueProps & { left?: boolean; brief?: boolean }) {
  const { t } = useTranslation('fees');
  return (
    <Row gap="xs" wrap>
      {!brief && due.status !== 'pending' && (
        <Pill tone={STATUS_TONES[due.status]} label={t(`status.${due.status}`)} />
      )}
      {isOpen(due) && <DueTiming due={due} today={today} />}
      {left && <Pill tone="violet" label={t('left')} />}
    </Row>
  );
}
