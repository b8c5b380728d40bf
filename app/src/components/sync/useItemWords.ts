import { toMoney, type Command, type Id } from '@takhti/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { dotted, useFormat } from '../../locales';
import type { OutboxItem } from '../../store';

const NAMES_SHOWN = 3;

/** Says what an outbox item was, fully enough to enter it again by hand. */
export function useItemWords() {
  const { t } = useTranslation('account');
  const format = useFormat();

  function entriesOf(command: Command, nameOf: (id: Id) => string): string[] {
    switch (command.type) {
      case 'payment.record':
        return compact([t(`modes.${command.payload.mode}`), command.payload.reference]);
      case 'sheet.save': {
        const { marks, untouched } = command.payload;
        const chosen = Object.entries(marks).map(([id, mark]) => `${nameOf(id)}: ${t(`marks.${mark}`)}`);
        return compact([
          ...chosen,
          untouched.length && t('attention.untouched', { count: untouched.length }),
        ]);
      }
      case 'scores.save':
        return Object.entries(command.payload.scores).map(
          ([id, score]) => `${nameOf(id)}: ${score ?? t('marks.absent')}`,
        );
      case 'student.create':
      case 'student.update': {
        const { phone, parentName, parentPhone, parentEmail } = command.payload;
        return compact([phone, parentName, parentPhone, parentEmail]);
      }
      case 'post.create':
      case 'post.update':
        return compact([command.payload.body]);
      case 'message.send':
        return [command.payload.text];
      default:
        return [];
    }
  }

  return ({ command, names }: OutboxItem) => {
    const fields = command.payload as Partial<Record<string, string>>;
    const { name, title, label, studentId, batchId, testId, amount, date } = fields;
    const named = compact([studentId, testId, batchId].map((id) => id && names[id]));
    const about = named.length ? named : Object.values(names).slice(0, NAMES_SHOWN);
    return {
      title: t(`work.${command.type}`, { defaultValue: t('attention.change') }),
      about: dotted(name ?? title ?? label, ...about, date && format.day(date)),
      amount: amount && format.money(toMoney(amount)),
      entries: entriesOf(command, (id) => names[id] ?? t('attention.someone')).join(' · '),
    };
  };
}
