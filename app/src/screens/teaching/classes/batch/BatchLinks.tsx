import type { Batch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Shortcuts } from '../../../../components';
import { useActor } from '../../../../hooks';
import { useStack } from '../../../../navigation';

export function BatchLinks({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['classes', 'common']);
  const stack = useStack();
  const manages = useActor().role === 'owner' && !batch.archived;
  const open = (route: 'Tests' | 'Reports' | 'FeePlans' | 'PromoteBatch') => () =>
    stack.navigate(route, { batchId: batch.id });
  return (
    <Shortcuts
      items={[
        { icon: 'ribbon', tone: 'violet', label: t('common:menu.Tests'), onPress: open('Tests') },
        { icon: 'document-text', tone: 'info', label: t('common:menu.Reports'), onPress: open('Reports') },
        manages && {
          icon: 'pricetags',
          tone: 'success',
          label: t('common:menu.FeePlans'),
          onPress: open('FeePlans'),
        },
        manages && {
          icon: 'school',
          tone: 'warning',
          label: t('detail.promote'),
          onPress: open('PromoteBatch'),
        },
      ]}
    />
  );
}
