import { canPutBack, isWaiting, sentText, writeText, type Bundle } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook, useEmailReady } from '../../hooks';
import { Button, Card, IconButton, Row } from '..';
import { Addressee } from './Addressee';
import { Bubble } from './Bubble';
import { StatusLine } from './StatusLine';
import { useQueueActions } from './useQueueActions';
import { WordingPills } from './WordingPills';

/** An email, or anything that has left the queue, with where it stands and what can still be done. */
export function RecordCard({ bundle: { messages } }: { bundle: Bundle }) {
  const { t } = useTranslation('messages');
  const book = useBook();
  const emailReady = useEmailReady();
  const actions = useQueueActions();
  const [first] = messages;
  const waiting = isWaiting(first);
  const failed = first.status === 'failed';
  const text = waiting ? writeText(book, messages) : sentText(messages);
  return (
    <Card stripe={failed ? 'danger' : undefined}>
      <Addressee messages={messages} />
      {!!text && <Bubble text={text} lines={3} quiet />}
      <StatusLine message={first} />
      {waiting ? (
        <Row>
          <Button
            label={t('chat.whatsApp')}
            variant="secondary"
            tone="success"
            small
            grow
            onPress={() => actions.toWhatsApp(messages)}
          />
          {failed && emailReady && (
            <Button label={t('retry')} variant="secondary" small onPress={() => actions.retry(messages)} />
          )}
          <IconButton
            icon="trash-outline"
            variant="tinted"
            tone="neutral"
            label={t('discard')}
            onPress={() => actions.discard(messages)}
          />
        </Row>
      ) : (
        <Row>
          <WordingPills messages={messages} />
          {canPutBack(first) && (
            <Button
              label={t(first.status === 'discarded' ? 'putBack' : 'didNotGo')}
              variant="secondary"
              small
              onPress={() => actions.putBack(messages)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
