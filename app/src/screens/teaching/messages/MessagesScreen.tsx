import { canPutBack, hasGone, MINUTE_MS } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, Segments } from '../../../components';
import { LastHandOver } from '../../../components/messages/LastHandOver';
import { SendNext } from '../../../components/messages/SendNext';
import { SmsNotice } from '../../../components/messages/SmsNotice';
import { useHandOver } from '../../../components/messages/useHandOver';
import { useQueue } from '../../../components/messages/useQueue';
import { SyncButton } from '../../../components/sync';
import { useActor, useNow, useWaiting } from '../../../hooks';
import { useStack } from '../../../navigation';
import { Emails, Handled, ToSend } from './QueuePanes';

const PUT_BACK_OFFER_MS = 15 * MINUTE_MS;

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const { memberId, role } = useActor();
  const { send, fellBack } = useHandOver();
  const now = useNow();
  const queue = useQueue();
  const stack = useStack();
  const waiting = useWaiting();
  const [pane, setPane] = useState<'toSend' | 'email' | 'handled'>('toSend');

  const last = queue.handled.find(
    ({ messages: [it] }) =>
      it.handledBy === memberId &&
      hasGone(it) &&
      canPutBack(it) &&
      now - (it.handledAt ?? 0) < PUT_BACK_OFFER_MS,
  );
  const panes = [
    { value: 'toSend', label: t('panes.toSend'), count: queue.whatsApp.length || undefined },
    {
      value: 'email',
      label: t('panes.email'),
      count: queue.stuck.length + queue.mailing.length || undefined,
    },
    { value: 'handled', label: t('panes.handled') },
  ] as const;

  return (
    <Screen
      title={t('title')}
      subtitle={waiting ? t('waiting', { count: waiting }) : undefined}
      scroll={false}
      actions={
        <>
          <SyncButton />
          {role === 'owner' && (
            <IconButton
              icon="options-outline"
              label={t('settings.title')}
              onPress={() => stack.navigate('MessageSettings')}
            />
          )}
          <IconButton
            icon="create-outline"
            variant="solid"
            label={t('compose.open')}
            onPress={() => stack.navigate('Compose')}
          />
        </>
      }
      toolbar={
        <>
          <Segments label={t('title')} options={panes} value={pane} onChange={setPane} />
          {pane === 'toSend' && last && fellBack && <SmsNotice />}
          {pane === 'toSend' && last && <LastHandOver bundle={last} />}
        </>
      }
      footer={
        pane === 'toSend' && queue.whatsApp.length > 0 && <SendNext chats={queue.whatsApp} send={send} />
      }
    >
      {pane === 'toSend' && <ToSend queue={queue} send={send} onShowEmail={() => setPane('email')} />}
      {pane === 'email' && <Emails queue={queue} send={send} />}
      {pane === 'handled' && <Handled queue={queue} send={send} />}
    </Screen>
  );
}
