import { DAY_MS, type Bundle, type Message } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks';
import { Notice } from '..';
import { useQueueActions } from './useQueueActions';

const STALE_DAYS = 3;

export function useStaleMessages(bundles: Bundle[]): Message[] {
  const now = useNow();
  return bundles
    .flatMap(({ messages }) => messages)
    .filter(({ createdAt }) => now - createdAt > STALE_DAYS * DAY_MS);
}

/** A way out for a queue that was left to grow. */
export function StaleNotice({ messages }: { messages: Message[] }) {
  const { t } = useTranslation('messages');
  const { discardMany } = useQueueActions();
  return (
    <Notice
      icon="hourglass"
      message={t('clear.stale', { count: messages.length, days: STALE_DAYS })}
      action={{ label: t('discard'), onPress: () => discardMany(messages) }}
    />
  );
}
