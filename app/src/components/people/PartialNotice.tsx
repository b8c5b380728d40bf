import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import type { History } from '../../hooks';

/** Says what is left out when older rows could not be fetched. */
export function PartialNotice({ history, message }: { history: History; message: string }) {
  const { t } = useTranslation();
  if (!history.problem) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t(history.status === 'offline' ? 'remote.offline' : 'remote.failed')}
      message={message}
      action={{ label: t('retry'), onPress: history.retry }}
    />
  );
}
