import type { Session } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '..';

export function StatusPill({ session: { status, cancelledBy } }: { session: Session }) {
  const { t } = useTranslation('classes');
  if (status === 'held') return <Pill label={t('status.held')} tone="success" icon="checkmark" />;
  if (status === 'scheduled') return <Pill label={t('status.unmarked')} tone="warning" />;
  return <Pill label={t(cancelledBy === 'holiday' ? 'status.holiday' : 'status.cancelled')} />;
}
