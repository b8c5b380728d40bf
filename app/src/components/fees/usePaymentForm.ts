import {
  Draft,
  findRepeatedPayment,
  lesserMoney,
  LIMITS,
  monthOf,
  NO_MONEY,
  openDuesOf,
  paymentForm,
  usualAmountOf,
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
  const book = useBook();
  const today = useToday();
  const save = useSave();
  const preview = usePreview();
  const dialog = useDialog();
  const stack = useStack();
  const refused = useAttention().items.find(({ command }) => command.id === correcting);
  const [advance, setAdvance] = useState<Month | null>(null);

  /** Without an advance it still bills this month, which a phone that is offline on the 1st does not have. */
  function accountWith(ahead: Month | null) {
    const through = ahead ?? monthOf(today);
    const billed = preview(book, 'dues.billAhead', { studentId, through });
    const rows = new Draft(book);
    if (billed.ok) rows.absorb(billed.changes);
    const dues = openDuesOf(rows, studentId);
    const usual = lesserMoney(usualAmountOf(dues, through), LIMITS.payment);
    return { rows, dues, usual, typed: usual === NO_MONEY ? '' : asTyped(usual) };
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
      const billed = advance && (await save('dues.billAhead', { studentId, through: advance }));
      return billed && !billed.ok ? billed : save('payment.record', payment, { correcting });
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
