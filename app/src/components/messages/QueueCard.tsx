import { isWaiting, MESSAGE_KINDS } from '@takhti/domain';
import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook, useWaiting } from '../../hooks';
import { useStack } from '../../navigation';
import { IconSquare, ListRow, Pill } from '..';

/** The queue's counts, for Home. */
export function QueueCard() {
  const { t } = useTranslation('messages');
  const { messages } = useBook();
  const stack = useStack();
  const total = useWaiting();
  const held = useMemo(() => [...messages.values()].filter(isWaiting), [messages]);
  const counts = countBy(held, ({ kind }) => kind);
  const failed = held.filter(({ status }) => status === 'failed').length;
  const kinds = MESSAGE_KINDS.filter((kind) => counts[kind]).map((kind) =>
    t(`kinds.${kind}`, { count: counts[kind] }),
  );
  // The phone holds only the head of a very long queue, and its counts would pass for the whole.
  const detail = held.length < total ? t('card.long') : kinds.join(' · ');
  return (
    <ListRow
      leading={
        <IconSquare
          icon={total ? 'chatbubbles' : 'checkmark-done'}
          tone={total ? 'warning' : 'success'}
          size={46}
        />
      }
      title={total ? t('waiting', { count: total }) : t('card.none')}
      subtitle={total ? detail : t('card.noneHint')}
      onPress={() => stack.navigate('Messages')}
    >
      {failed > 0 && <Pill tone="danger" icon="alert-circle" label={t('stuck', { count: failed })} />}
    </ListRow>
  );
}
