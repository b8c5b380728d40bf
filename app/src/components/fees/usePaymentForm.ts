import {
  Draft,
  findRepeatedPayment,
  lesserMoney,
  LIMITS,
  monthOf,
  openDuesOf,
  paymentForm,
  usualAmountOf,
  type Book,
  type Id,
  type Month,
  type Student,
} from '@takhti/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useDialog } from '..';
import { useAttention, useBook, useCommandForm, useSave, useToday } from '../../hooks';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { haptics } from '../../services/haptics';
import { asTyped } from './fields';
import { receiptName } from './names';
import { usePreview } from './usePreview';

/** `correcting` names a refused payment, which fills the form and is cleared when this one is saved. */
export function usePaymentForm({ id: studentId, name }: Student, correcting?: Id) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const liveBook = useBook();
  // Once it is saved, the form would otherwise slide away calling its own amount an overpayment.
  const [bookAtSave, setBookAtSave] = useState<Book>();
  const book = bookAtSave ?? liveBook;
  const today = useToday();
  const save = useSave();
  const preview = usePreview();
  const dialog = useDialog();
  const stack = useStack();
  const refused = useAttention().items.find(({ command }) => command.id === correcting);
  const [advance, setAdvance] = useState<Month | null>(null);

  function accountWith(through: Month | null) {
    const billed = through ? preview(book, 'dues.billAhead', { studentId, through }) : undefined;
    const rows = new Draft(book);
    if (billed?.ok) rows.absorb(billed.changes);
    const dues = openDuesOf(rows, studentId);
    const usual = usualAmountOf(dues, through ?? monthOf(today));
    return { rows, dues, usual, typed: dues.length ? asTyped(lesserMoney(usual, LIMITS.payment)) : '' };
  }
  const account = accountWith(advance);
  const [needsAdvance] = useState(!account.dues.length);

  async function isMeant(payment: z.output<typeof paymentForm>) {
    const earlier = findRepeatedPayment(book, payment);
    return (
      !earlier ||
      dialog.confirm({
        tone: 'warning',
        title: t('payment.repeated'),
        message: t('payment.repeatedHint', {
          name,
          amount: format.money(earlier.amount),
          day: format.day(earlier.date),
          number: receiptName(earlier, format.language),
        }),
        confirmLabel: t('payment.recordAnyway'),
      })
    );
  }

  const form = useCommandForm({
    schema: paymentForm,
    defaultValues:
      refused?.command.type === 'payment.record'
        ? { ...refused.command.payload, studentId, amount: asTyped(String(refused.command.payload.amount)) }
        : { studentId, amount: account.typed, date: today, mode: 'cash', reference: '' },
    async save(payment) {
      // Checked first, so that a refused payment leaves no months billed ahead.
      const outcome = preview(account.rows, 'payment.record', payment);
      if (!outcome.ok) return outcome;
      if (!(await isMeant(payment))) return undefined;
      setBookAtSave(book);
      const billed = advance && (await save('dues.billAhead', { studentId, through: advance }));
      const result = billed && !billed.ok ? billed : await save('payment.record', payment, { correcting });
      if (!result.ok) setBookAtSave(undefined);
      return result;
    },
    onSaved({ id }) {
      haptics.success();
      stack.replace('Receipt', { studentId, paymentId: id });
    },
  });
  const [typed, mode] = useWatch({ control: form.control, name: ['amount', 'mode'] });
  const type = (text: string) => form.setValue('amount', text, { shouldDirty: true, shouldValidate: !!text });

  return {
    form,
    mode,
    type,
    advance,
    refusal: refused?.problem,
    needsAdvance,
    dues: account.dues,
    usual: account.usual,
    /** Undefined while what is typed is no amount. */
    amount: paymentForm.shape.amount.safeParse(typed).data,
    chooseAdvance(ahead: Month | null) {
      setAdvance(ahead);
      // The sum of a refused payment is cash that is already in the drawer.
      if (!refused) type(accountWith(ahead).typed);
    },
  };
}
