import type { Phone } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useToast } from '..';
import { useServices } from '../../hooks';
import { callPhone } from '../../services/handOver';

export function useCall() {
  const { t } = useTranslation('people');
  const { links } = useServices();
  const toast = useToast();
  return (phone: Phone) => callPhone(links, phone).catch(() => toast.error(t('detail.cannotCall')));
}
