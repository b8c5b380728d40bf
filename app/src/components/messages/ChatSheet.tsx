import { writePassages, type Bundle, type Message } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks';
import { BottomSheet, Button, Row, Stack } from '..';
import { Bubble } from './Bubble';
import { useAddressee } from './useAddressee';
import type { Send, Way } from './useHandOver';
import { useQueueActions } from './useQueueActions';
import { WordingPills } from './WordingPills';

/** A number's messages in full, with the other ways to send them. */
export function ChatSheet({ bundle, send, onClose }: { bundle: Bundle; send: Send; onClose: () => void }) {
  const { t } = useTranslation('messages');
  const { name, detail } = useAddressee(bundle.messages);
  const actions = useQueueActions();
  const passages = writePassages(useBook(), bundle.messages);

  const sendBy = (way: Way) => () => {
    void send(bundle, way);
    onClose();
  };
  const discard = (messages: Message[]) => {
    void actions.discard(messages);
    onClose();
  };

  return (
    <BottomSheet
      title={name}
      subtitle={detail}
      onClose={onClose}
      footer={
        <>
          <Row>
            <Button
              label={t('chat.sms')}
              icon="chatbox-outline"
              variant="secondary"
              small
              grow
              onPress={sendBy('sms')}
            />
            <Button
              label={t('chat.copy')}
              icon="copy-outline"
              variant="secondary"
              small
              grow
              onPress={sendBy('copy')}
            />
          </Row>
          <Button
            label={t('chat.whatsApp')}
            icon="logo-whatsapp"
            variant="success"
            onPress={sendBy('whatsapp')}
          />
        </>
      }
    >
      {passages.map(({ messages, text }) => (
        <Stack key={messages[0].id} gap={0}>
          <Row>
            <WordingPills messages={messages} />
            <Button
              label={t('discard')}
              aria-label={`${t('discard')}: ${t(`wording.${messages[0].wording}`)}`}
              icon="trash-outline"
              variant="ghost"
              tone="danger"
              small
              onPress={() => discard(messages)}
            />
          </Row>
          <Bubble text={text} />
        </Stack>
      ))}
    </BottomSheet>
  );
}
