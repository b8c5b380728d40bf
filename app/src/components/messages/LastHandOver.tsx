import type { Bundle } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Text } from '..';
import { STATUS_LOOKS } from './looks';
import { useAddressee } from './useAddressee';
import { useQueueActions } from './useQueueActions';

/** It stays on the page, as a toast would be gone by the time the user is back from WhatsApp. */
export function LastHandOver({ bundle: { messages } }: { bundle: Bundle }) {
  const { t } = useTranslation('messages');
  const { name } = useAddressee(messages);
  const { putBack } = useQueueActions();
  const [{ status }] = messages;
  return (
    <Row gap={6}>
      <Icon name={STATUS_LOOKS[status].icon} size={18} color="success" />
      <Text variant="caption" numberOfLines={2} aria-live="polite" grow>
        {t(status === 'sent' ? 'last.sent' : 'last.opened', { name })}
      </Text>
      <Button label={t('didNotGo')} variant="ghost" small onPress={() => putBack(messages)} />
    </Row>
  );
}
