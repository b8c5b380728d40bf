import { addMonthsToDay, POST_TYPES, recentFrom, dayOf, type Id } from '@takhti/domain';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, useInstitute, useToday } from '../../hooks';
import { useStack } from '../../navigation';
import { Button, EmptyState, List, Remote, Row, Text } from '..';
import { WORDING_LOOKS } from './looks';
import { PostCard } from './PostCard';

/** A batch's homework and notices, newest first. It scrolls by itself. */
export function BatchWork({ batchId }: { batchId: Id }) {
  const { t } = useTranslation('messages');
  const stack = useStack();
  const today = useToday();
  const hasPast = dayOf(useInstitute().createdAt) < recentFrom(today);
  const [wholeYear, setWholeYear] = useState(false);
  const history = useHistory(
    wholeYear ? { of: 'batch', batchId, from: addMonthsToDay(today, -12), to: today } : null,
  );
  const { posts, batches } = history.book;
  const shown = useMemo(
    () =>
      orderBy(
        [...posts.values()].filter(({ batchIds }) => batchIds.includes(batchId)),
        ['createdAt'],
        ['desc'],
      ),
    [posts, batchId],
  );

  const earlier = wholeYear ? (
    <Remote state={history} compact>
      {() => (
        <Text variant="caption" align="center">
          {t('work.wholeYear')}
        </Text>
      )}
    </Remote>
  ) : (
    <Button label={t('work.earlier')} variant="ghost" small onPress={() => setWholeYear(true)} />
  );

  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PostCard post={item} batchId={batchId} />}
      header={
        !batches.get(batchId)?.archived && (
          <Row>
            {POST_TYPES.map((type) => (
              <Button
                key={type}
                label={t(`work.add.${type}`)}
                {...WORDING_LOOKS[type]}
                variant="secondary"
                small
                grow
                onPress={() => stack.navigate('Compose', { type, batchIds: batchId })}
              />
            ))}
          </Row>
        )
      }
      empty={
        <EmptyState
          compact
          icon="book-outline"
          tone="violet"
          title={t('work.none')}
          message={t('work.noneHint')}
        />
      }
      footer={hasPast && earlier}
    />
  );
}
