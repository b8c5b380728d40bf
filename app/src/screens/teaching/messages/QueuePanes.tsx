import { groupShares, isWaiting } from '@takhti/domain';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, Text } from '../../../components';
import { chatItems, QueueList, recordItems, shareItems } from '../../../components/messages/QueueList';
import { StaleNotice, useStaleMessages } from '../../../components/messages/StaleNotice';
import type { Send } from '../../../components/messages/useHandOver';
import type { useQueue } from '../../../components/messages/useQueue';
import { useBook, useEmailReady, useWaiting } from '../../../hooks';
import { useStack } from '../../../navigation';

interface PaneProps {
  queue: ReturnType<typeof useQueue>;
  send: Send;
}

export function ToSend({
  queue: { whatsApp, stuck },
  send,
  onShowEmail,
}: PaneProps & { onShowEmail: () => void }) {
  const { t } = useTranslation('messages');
  const book = useBook();
  const stack = useStack();
  const beyond = useWaiting() - [...book.messages.values()].filter(isWaiting).length;
  const stale = useStaleMessages([...whatsApp, ...stuck]);
  const items = useMemo(() => {
    const [alerts, others] = partition(whatsApp, ({ messages }) => messages[0].kind === 'absence_alert');
    return [...chatItems(alerts), ...shareItems(groupShares(book, whatsApp)), ...chatItems(others)];
  }, [book, whatsApp]);
  return (
    <QueueList
      items={items}
      send={send}
      header={
        stuck.length + stale.length > 0 && (
          <>
            {stuck.length > 0 && (
              <Notice
                tone="warning"
                icon="mail"
                message={t('stuck', { count: stuck.length })}
                action={{ label: t('review'), onPress: onShowEmail }}
              />
            )}
            {stale.length > 0 && <StaleNotice messages={stale} />}
          </>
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

export function Emails({ queue: { stuck, mailing, handled }, send }: PaneProps) {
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

export function Handled({ queue: { handled }, send }: PaneProps) {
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
