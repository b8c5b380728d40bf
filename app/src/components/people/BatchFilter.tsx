import type { Id } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '..';
import { useBatchOptions } from './useBatchOptions';

export function BatchFilter(props: { value: Id | null; onChange: (batchId: Id | null) => void }) {
  const { t } = useTranslation('people');
  const batches = useBatchOptions();
  const options = useMemo(() => [{ value: null, label: t('allBatches') }, ...batches], [batches, t]);
  return <Select chip label={t('batch')} placeholder={t('batch')} options={options} {...props} />;
}
