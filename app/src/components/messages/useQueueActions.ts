import { isStillTrue, LIMITS, namingMessages, type Message } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook, useSaveOrTell } from '../../hooks';
import { useDialog, useToast } from '..';

export function useQueueActions() {
  const { t } = useTranslation(['messages', 'common']);
  const book = useBook();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const toast = useToast();

  async function putBack(messages: readonly Message[]) {
    if (!(await save('message.putBack', namingMessages(messages))).ok) return;
    if (messages.some((message) => isStillTrue(book, message))) toast.success(t('done.putBack'));
    else toast.info(t('done.outdated'), { message: t('done.outdatedWhy') });
  }

  async function discard(messages: readonly Message[]) {
    if (!(await save('message.discard', namingMessages(messages))).ok) return;
    toast.info(t('done.discarded'), {
      action: { label: t('common:undo'), onPress: () => putBack(messages) },
    });
  }

  return {
    putBack,
    discard,
    async discardMany(messages: readonly Message[]) {
      const some = messages.slice(0, LIMITS.messagesPerCommand);
      const question = { title: t('clear.ask', { count: some.length }), message: t('clear.why') };
      if (await dialog.confirm({ ...question, tone: 'danger', confirmLabel: t('discard') }))
        await discard(some);
    },
    retry: (messages: readonly Message[]) => save('email.retry', namingMessages(messages)),
    async toWhatsApp(messages: readonly Message[]) {
      if ((await save('email.toWhatsApp', namingMessages(messages))).ok)
        toast.success(t('done.moved'), { message: t('done.movedOnce') });
    },
  };
}
