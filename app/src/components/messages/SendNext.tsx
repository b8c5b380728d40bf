import type { Bundle } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '..';
import type { Send } from './useHandOver';

export function SendNext({ chats, send }: { chats: Bundle[]; send: Send }) {
  const { t } = useTranslation('messages');
  const [next] = chats;
  return (
    next && (
      <Button
        label={t('sendNext', { left: chats.length })}
        icon="logo-whatsapp"
        variant="success"
        onPress={() => send(next)}
      />
    )
  );
}
