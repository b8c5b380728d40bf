import type { Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconButton, useToast } from '..';
import { useServices } from '../../hooks';
import { callPhone } from '../../services/handOver';

export function CallButton({
  student: { name, parentPhone },
}: {
  student: Pick<Student, 'name' | 'parentPhone'>;
}) {
  const { t } = useTranslation('reports');
  const { links } = useServices();
  const toast = useToast();
  const call = () => callPhone(links, parentPhone).catch(() => toast.error(t('calls.cannotCall')));
  return (
    <IconButton
      variant="tinted"
      tone="success"
      icon="call-outline"
      label={t('calls.call', { name })}
      onPress={call}
    />
  );
}
