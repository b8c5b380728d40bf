import { dayOf, familyOf, groupShares, type Bundle, type Message } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressBar, Screen, Text } from '../../../components';
import { chatItems, QueueList, recordItems, shareItems } from '../../../components/messages/QueueList';
import { SendNext } from '../../../components/messages/SendNext';
import { SmsNotice } from '../../../components/messages/SmsNotice';
import { useHandOver } from '../../../components/messages/useHandOver';
import { useQueue } from '../../../components/messages/useQueue';
import { useShareToGroup } from '../../../components/messages/useShareToGroup';
import { useBook, useToday } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

/** The part of the queue that the user has just made. Whatever else waits for the same numbers goes with it. */
export function SendMessagesScreen() {
  const { t } = useTranslation(['messages', 'common']);
  const { sourceId, studentId, kind } = useParams<'SendMessages'>();
  const { send, fellBack } = useHandOver();
  const book = useBook();
  const queue = useQueue();
  const shareToGroup = useShareToGroup();
  const stack = useStack();
  const today = useToday();

  const family = familyOf(book, book.students.get(studentId ?? '')?.parentPhone ?? '');
  const isWanted = (message: Message) =>
    (!sourceId || message.sourceId === sourceId) &&
    (!kind || message.kind === kind) &&
    (!studentId || family.some(({ id }) => id === message.studentId)) &&
    (message.handledAt === null || dayOf(message.handledAt) === today);
  const wanted = (bundles: Bundle[]) => bundles.filter(({ messages }) => messages.some(isWanted));

  const chats = wanted(queue.whatsApp);
  const [share, ...laterShares] = groupShares(book, chats).filter(({ post }) => post.id === sourceId);
  const stuck = wanted(queue.stuck);
  const handled = wanted(queue.handled);
  const done = handled.filter(({ messages }) => messages[0].channel === 'whatsapp').length;
  const total = done + chats.length;
  const progress = t('sending.progress', { done, total });

  return (
    <Screen
      title={t('sending.title')}
      subtitle={total ? progress : undefined}
      scroll={false}
      toolbar={
        total > 0 && (
          <>
            <ProgressBar value={done / total} label={progress} tone="success" />
            {fellBack && <SmsNotice />}
          </>
        )
      }
      footer={
        <>
          {share && (
            <>
              <Text variant="caption" align="center">
                {t('share.saves', { batch: book.batches.get(share.batchId)?.name, chats: share.chats })}
              </Text>
              <Button label={t('share.action')} icon="people" onPress={() => shareToGroup(share)} />
            </>
          )}
          <SendNext chats={chats} send={send} secondary={!!share} />
          {!chats.length && <Button label={t('common:done')} onPress={() => stack.goBack()} />}
        </>
      }
    >
      <QueueList
        send={send}
        items={[
          ...shareItems(laterShares),
          ...chatItems(chats),
          ...recordItems(stuck, t('sections.stuck')),
          ...recordItems(wanted(queue.mailing), t('sections.mailing')),
          ...recordItems(handled, t('sections.handled')),
        ]}
        header={
          !chats.length &&
          !stuck.length && (
            <EmptyState
              compact
              icon="checkmark-done"
              tone="success"
              title={t(done ? 'sending.allDone' : 'queue.none')}
              message={t('sending.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
