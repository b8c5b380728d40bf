import { canPutBack, groupShares, hasGone, isWaiting, MINUTE_MS } from '@takhti/domain';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Notice, Screen, Segments, Text } from '../../../components';
import { LastHandOver } from '../../../components/messages/LastHandOver';
import { chatItems, QueueList, recordItems, shareItems } from '../../../components/messages/QueueList';
import { SendNext } from '../../../components/messages/SendNext';
import { SmsNotice } from '../../../components/messages/SmsNotice';
import { useHandOver, type Send } from '../../../components/messages/useHandOver';
import { useQueue } from '../../../components/messages/useQueue';
import { SyncButton } from '../../../components/sync';
import { useActor, useBook, useEmailReady, useNow, useWaiting } from '../../../hooks';
import { useStack } from '../../../navigation';

const PUT_BACK_OFFER_MS = 15 * MINUTE_MS;

interface PaneProps {
  queue: ReturnType<typeof useQueue>;
  send: Send;
}

function ToSend({ queue: { whatsApp, stuck }, send, onShowEmail }: PaneProps & { onShowEmail: () => void }) {
  const { t } = useTranslation('messages');
  const book = useBook();
  const stack = useStack();
  const beyond = useWaiting() - [...book.messages.values()].filter(isWaiting).length;
  const items = useMemo(() => {
    const [alerts, others] = partition(whatsApp, ({ messages }) => messages[0].kind === 'absence_alert');
    return [...chatItems(alerts), ...shareItems(groupShares(book, whatsApp)), ...chatItems(others)];
  }, [book, whatsApp]);
  return (
    <QueueList
      items={items}
      send={send}
      header={
        stuck.length > 0 && (
          <Notice
            tone="warning"
            icon="mail"
            message={t('stuck', { count: stuck.length })}
            action={{ label: t('review'), onPress: onShowEmail }}
          />
        )
      }
      footer={beyond > 0 && <Notice message={t('queue.beyond', { more: beyond })} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('queue.none')}
          message={t('queue.noneHint')}
          secondaryAction={{ label: t('compose.open'), onPress: () => stack.navigate('Compose') }}
        />
      }
    />
  );
}

function Emails({ queue: { stuck, mailing, handled }, send }: PaneProps) {
  const { t } = useTranslation('messages');
  const emailReady = useEmailReady();
  const done = handled.filter(({ messages }) => messages[0].channel === 'email');
  return (
    <QueueList
      items={[
        ...recordItems(stuck, t('sections.stuck')),
        ...recordItems(mailing, t('sections.mailing')),
        ...recordItems(done, t('sections.handled')),
      ]}
      send={send}
      header={!emailReady && <Notice tone="warning" title={t('email.off')} message={t('email.offHint')} />}
      empty={
        <EmptyState icon="mail-outline" tone="info" title={t('email.none')} message={t('email.noneHint')} />
      }
    />
  );
}

function Handled({ queue: { handled }, send }: PaneProps) {
  const { t } = useTranslation('messages');
  const items = recordItems(handled.filter(({ messages }) => messages[0].channel === 'whatsapp'));
  return (
    <QueueList
      items={items}
      send={send}
      footer={
        items.length > 0 && (
          <Text variant="caption" align="center">
            {t('handled.older')}
          </Text>
        )
      }
      empty={<EmptyState icon="paper-plane-outline" title={t('handled.none')} message={t('handled.older')} />}
    />
  );
}

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const { memberId } = useActor();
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
