import type { Reach } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '..';

export function ReachPills({ reach: { chats, emails } }: { reach: Reach }) {
  const { t } = useTranslation('messages');
  return (
    <Row gap="xs" wrap>
      {chats > 0 && <Pill icon="logo-whatsapp" tone="success" label={t('chats', { count: chats })} />}
      {emails > 0 && <Pill icon="mail" tone="info" label={t('emails', { count: emails })} />}
    </Row>
  );
}
