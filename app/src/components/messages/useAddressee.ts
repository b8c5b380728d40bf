import { formatPhone, type Message, type SomeMessages } from '@takhti/domain';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks';

const contactText = ({ channel, to }: Pick<Message, 'channel' | 'to'>) =>
  channel === 'email' ? to : formatPhone(to);

/** Staff know a family by its children, so they are the name, and the reader is the detail. */
export function useAddressee(messages: SomeMessages): { name: string; detail: string } {
  const { t } = useTranslation('messages');
  const book = useBook();
  const [first] = messages;
  const numbers = new Set(messages.map(({ to }) => to)).size;
  if (numbers > 1) {
    const batch = book.batches.get(first.batchId ?? '')?.name;
    return { name: t('to.group', { batch }), detail: t('chats', { count: numbers }) };
  }

  const students = uniq(messages.flatMap(({ studentId }) => book.students.get(studentId) ?? []));
  const reader = (first.recipient === 'parent' && students[0]?.parentName) || t(`to.${first.recipient}`);
  return {
    name: students.map(({ name }) => name).join(', ') || t('to.former'),
    detail: `${reader} · ${contactText(first)}`,
  };
}
