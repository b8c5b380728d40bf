import { isWaiting, read, writeForGroup, type Id, type Post } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook, useSaveOrTell } from '../../hooks';
import { shareText } from '../../services/handOver';
import { useServices } from '../../services/ServicesProvider';
import { useDialog, useToast } from '..';

/** Hands a post over once. No system says where a share went, so the user confirms it. */
export function useShareToGroup() {
  const { t } = useTranslation('messages');
  const { links } = useServices();
  const book = useBook();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const toast = useToast();

  return async ({ post, batchId }: { post: Post; batchId: Id }) => {
    const body = writeForGroup(book, post, batchId);
    const shared = await shareText(links, body).catch(() =>
      toast.error(t('notOpened.title'), { message: t('notOpened.message') }),
    );
    const waits = read(book)
      .where('messages', 'sourceId', post.id)
      .some((it) => isWaiting(it) && it.channel === 'whatsapp');
    if (!shared || !waits) return;
    const went = await dialog.confirm({
      icon: 'people',
      title: t('share.ask', { batch: book.batches.get(batchId)?.name }),
      message: t('share.askWhy'),
      confirmLabel: t('share.yes'),
      cancelLabel: t('share.no'),
    });
    if (went) await save('post.share', { postId: post.id, batchId, body });
  };
}
