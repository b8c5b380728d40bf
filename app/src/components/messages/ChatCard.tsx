import { writeText, type Bundle } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBook } from '../../hooks';
import { makeStyles } from '../../theme';
import { Card, Icon, IconButton, Row, Text, Touchable } from '..';
import { Addressee } from './Addressee';
import { Bubble } from './Bubble';
import { useAddressee } from './useAddressee';
import { WordingPills } from './WordingPills';

interface ChatCardProps {
  bundle: Bundle;
  /** The one that "Send next" takes shows more of its text. */
  next: boolean;
  onSend: () => void;
  onMore: () => void;
}

/** Everything that waits for one phone number. A tap sends it. */
export function ChatCard({ bundle: { messages }, next, onSend, onMore }: ChatCardProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const addressee = useAddressee(messages);
  const text = writeText(useBook(), messages);
  return (
    <Card flush>
      <Touchable aria-label={t('chat.sendTo', { ...addressee, text })} onPress={onSend} style={styles.body}>
        <View style={styles.head}>
          <Addressee messages={messages} />
        </View>
        <Bubble text={text} lines={next ? 14 : 2} />
        <Row>
          <WordingPills messages={messages} />
          <Icon name="logo-whatsapp" size={18} color="success" />
          <Text variant="label" color="success">
            {t('chat.send')}
          </Text>
        </Row>
      </Touchable>
      <View style={styles.more}>
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          tone="neutral"
          label={t('chat.more', addressee)}
          onPress={onMore}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  body: { gap: 10, padding: 14, borderRadius: radius.lg, outlineOffset: -2 },
  head: { paddingRight: space.xxl },
  more: { position: 'absolute', top: space.md, right: space.xs },
}));
