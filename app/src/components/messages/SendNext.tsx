import type { Bundle } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '..';
import type { Send } from './useHandOver';

export function SendNext({ chats, send, secondary }: { chats: Bundle[]; send: Send; secondary?: boolean }) {
  const { t } = useTranslation('messages');
  const [next] = chats;
  return (
    next && (
      <Button
        label={t('sendNext', { left: chats.length })}
        icon="logo-whatsapp"
        variant={secondary ? 'secondary' : 'success'}
        tone="success"
        small={secondary}
        onPress={() => send(next)}
      />
    )
  );
}
