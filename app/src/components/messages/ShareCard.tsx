import type { GroupShare } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks';
import { Button, IconSquare, ListRow } from '..';
import { WORDING_LOOKS } from './looks';
import { useShareToGroup } from './useShareToGroup';

export function ShareCard({ share }: { share: GroupShare }) {
  const { t } = useTranslation('messages');
  const shareToGroup = useShareToGroup();
  const batch = useBook().batches.get(share.batchId)?.name;
  return (
    <ListRow
      leading={<IconSquare {...WORDING_LOOKS[share.post.type]} size={42} solid />}
      title={share.post.title}
      subtitle={t('share.saves', { batch, chats: share.chats })}
      footer={
        <Button
          label={t('share.action')}
          aria-label={`${t('share.action')}: ${batch}`}
          icon="people"
          variant="secondary"
          small
          onPress={() => shareToGroup(share)}
        />
      }
    />
  );
}
