import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';

export function NoLedger() {
  const { t } = useTranslation('fees');
  return (
    <EmptyState compact icon="wallet-outline" title={t('ledger.empty')} message={t('ledger.emptyHint')} />
  );
}
