import { countDays, isOverdue, isPayableOnJoining, type Day, type Due } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '..';
import { useFormat } from '../../locales';

const STATUS_TONES = { pending: 'danger', partial: 'warning', paid: 'success', waived: 'neutral' } as const;

/** When an open due is, or was, to be paid. */
export function TimingPill({ due, today }: { due: Due; today: Day }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  if (isOverdue(due, today))
    return <Pill tone="danger" label={t('due.overdue', { count: countDays(due.payBy, today) - 1 })} />;
  const day = format.day(due.payBy, 'short');
  return <Pill label={isPayableOnJoining(due) ? t('due.onJoining') : t('due.on', { day })} />;
}

export function StatusPill({ due: { status } }: { due: Due }) {
  const { t } = useTranslation('fees');
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function LeftPill() {
  const { t } = useTranslation('fees');
  return <Pill tone="violet" label={t('left')} />;
}
