import { teaches, type Id, type Post } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useActor, useBook, useSaveOrTell, useToday } from '../../hooks';
import { dotted, useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { Button, Card, IconButton, Pill, Row, Stack, Text, useDialog } from '..';
import { WORDING_LOOKS } from './looks';
import { useShareToGroup } from './useShareToGroup';

export function PostCard({ post, batchId }: { post: Post; batchId: Id }) {
  const { t } = useTranslation(['messages', 'common']);
  const actor = useActor();
  const book = useBook();
  const dialog = useDialog();
  const format = useFormat();
  const save = useSaveOrTell();
  const shareToGroup = useShareToGroup();
  const stack = useStack();
  const today = useToday();
  const { id: postId, type, title, dueDate } = post;
  const author = book.members.get(post.createdBy ?? '')?.name;
  const canChange =
    book.posts.has(postId) && post.batchIds.every((id) => teaches(actor, book.batches.get(id)));

  async function remove() {
    const question = {
      title: t('work.deleteAsk', { title }),
      message: t('work.deleteWhy'),
      confirmLabel: t('common:delete'),
    };
    if (await dialog.confirm({ ...question, tone: 'danger' })) await save('post.delete', { postId });
  }

  return (
    <Card stripe={WORDING_LOOKS[type].tone}>
      <Row gap="xs" wrap>
        <Pill label={t(`wording.${type}`)} {...WORDING_LOOKS[type]} />
        {!!dueDate && (
          <Pill
            icon="calendar-outline"
            tone={dueDate < today ? 'neutral' : 'warning'}
            label={t(`work.due.${type}`, { day: format.day(dueDate, 'weekday') })}
          />
        )}
      </Row>
      <Stack gap="xs">
        <Text variant="subheading">{title}</Text>
        <Text selectable>{post.body}</Text>
        <Text variant="caption">{dotted(format.instant(post.createdAt), author)}</Text>
      </Stack>
      <Row>
        <Button
          label={t('share.action')}
          variant="secondary"
          small
          grow
          onPress={() => shareToGroup({ post, batchId })}
        />
        {canChange && (
          <>
            <IconButton
              icon="create-outline"
              variant="tinted"
              tone="neutral"
              label={t('work.edit', { title })}
              onPress={() => stack.navigate('Compose', { postId })}
            />
            <IconButton
              icon="trash-outline"
              variant="tinted"
              tone="neutral"
              label={t('work.delete', { title })}
              onPress={remove}
            />
          </>
        )}
      </Row>
    </Card>
  );
}
