import {
  groupMessages,
  isWaiting,
  read,
  writeText,
  type Book,
  type Id,
  type SomeMessages,
} from '@takhti/domain';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { Button, Card, EmptyState, Loading, Notice, Row, Stack, Text, type RemoteState } from '..';
import { Bubble } from './Bubble';
import { StatusLine } from './StatusLine';
import { WordingPills } from './WordingPills';

const PAGE = 10;

/** One thing that a family was told, with how it fared for each recipient. */
function Told({ book, messages }: { book: Book; messages: SomeMessages }) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const text =
    messages.find(({ body }) => body)?.body ?? writeText(book, messages.filter(isWaiting).slice(0, 1));
  return (
    <Card>
      <Row>
        <WordingPills messages={messages} />
        <Text variant="caption">{format.instant(messages[0].createdAt)}</Text>
      </Row>
      {!!text && <Bubble text={text} quiet />}
      <Stack gap="xs">
        {messages.map((message) => (
          <StatusLine key={message.id} message={message} prefix={t(`to.${message.recipient}`)} />
        ))}
      </Stack>
    </Card>
  );
}

interface StudentMessagesProps {
  studentId: Id;
  /** With the student's history under it, as far as `status` says it has come. */
  book: Book;
  status: RemoteState<Book>['status'];
}

export function StudentMessages({ studentId, book, status }: StudentMessagesProps) {
  const { t } = useTranslation('messages');
  const stack = useStack();
  const [shown, setShown] = useState(PAGE);
  const messages = read(book)
    .where('messages', 'studentId', studentId)
    .filter((it) => it.status !== 'withdrawn');
  const told = groupMessages(
    orderBy(messages, ['createdAt', 'recipient'], ['desc', 'asc']),
    (it) => `${it.sourceId}/${it.revision}/${it.mark}`,
  );
  const waiting = messages.filter(isWaiting).length;
  return (
    <Stack>
      {(status === 'offline' || status === 'error') && (
        <Notice tone="warning" icon="cloud-offline" message={t('history.partial')} />
      )}
      {waiting > 0 && (
        <Notice
          icon="chatbubbles"
          message={t('waiting', { count: waiting })}
          action={{ label: t('review'), onPress: () => stack.navigate('SendMessages', { studentId }) }}
        />
      )}
      {told.slice(0, shown).map((group) => (
        <Told key={group[0].id} book={book} messages={group} />
      ))}
      {told.length > shown && (
        <Button label={t('history.more')} variant="ghost" small onPress={() => setShown(shown + PAGE)} />
      )}
      {status === 'loading' && <Loading rows={1} />}
      {status === 'ready' && !told.length && (
        <EmptyState
          compact
          icon="chatbubbles-outline"
          title={t('history.none')}
          message={t('history.noneHint')}
        />
      )}
    </Stack>
  );
}
