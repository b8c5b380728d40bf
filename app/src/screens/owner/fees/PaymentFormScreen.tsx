import {
  allocate,
  exceeds,
  LIMITS,
  monthOf,
  NO_MONEY,
  PAYMENT_MODES,
  remainingOfAll,
  subtractMoney,
  type Student,
} from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  Field,
  Icon,
  MoneyField,
  Notice,
  Row,
  Screen,
  Select,
  Stack,
  Text,
  TextField,
} from '../../../components';
import { Allocations } from '../../../components/fees/Allocations';
import { AmountShortcuts } from '../../../components/fees/AmountShortcuts';
import { asTyped, monthsAround } from '../../../components/fees/fields';
import { MODE_ICONS } from '../../../components/fees/looks';
import { StudentGate } from '../../../components/fees/StudentGate';
import { UpiCode } from '../../../components/fees/UpiCode';
import { usePaymentForm } from '../../../components/fees/usePaymentForm';
import { useHistory, useToday } from '../../../hooks';
import { useFormat, useProblemText } from '../../../locales';
import { useParams } from '../../../navigation';

export function PaymentFormScreen() {
  const { t } = useTranslation('fees');
  const { studentId, correcting } = useParams<'PaymentForm'>();
  // Whoever owes anything is on the phone.
  const history = useHistory(null);
  return (
    <StudentGate title={t('payment.title')} studentId={studentId} history={history}>
      {(student) => <PaymentForm key={student.id} student={student} correcting={correcting} />}
    </StudentGate>
  );
}

function PaymentForm({ student, correcting }: { student: Student; correcting?: string }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const problemText = useProblemText();
  const today = useToday();
  const { form, dues, amount, refusal, ...entry } = usePaymentForm(student, correcting);
  const { control } = form;
  const outstanding = remainingOfAll(dues);
  const excess = amount && exceeds(amount, outstanding) ? subtractMoney(amount, outstanding) : undefined;
  const payable = excess ? undefined : amount;

  const advance = !student.archived && (
    <Field label={t('payment.advance')} hint={t('payment.advanceHint')}>
      <Select
        label={t('payment.advance')}
        value={entry.advance}
        onChange={entry.chooseAdvance}
        options={[
          { value: null, label: t('payment.noAdvance') },
          ...monthsAround(monthOf(today), 1, LIMITS.monthsAhead).map((month) => ({
            value: month,
            label: t('payment.advanceThrough', { month: format.month(month) }),
          })),
        ]}
      />
    </Field>
  );

  return (
    <Screen
      title={t('payment.title')}
      subtitle={student.name}
      width="form"
      footer={
        <Button
          variant="success"
          icon="checkmark-circle"
          label={payable ? t('payment.record', { amount: format.money(payable) }) : t('payment.title')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {refusal && <Notice tone="warning" title={t('payment.correcting')} message={problemText(refusal)} />}
      <Card stripe="primary" stripeSide="top">
        <Row>
          <Stack gap={0} grow>
            <Text variant="capital">{t('outstanding')}</Text>
            <Text variant="title">{format.money(outstanding)}</Text>
          </Stack>
          <Icon name="arrow-forward" />
          <Stack gap={0} grow align="flex-end" role="status">
            <Text variant="capital">{t(excess ? 'payment.excess' : 'payment.balanceAfter')}</Text>
            <Text variant="title" color={excess ? 'danger' : 'success'}>
              {format.money(excess ?? subtractMoney(outstanding, payable ?? NO_MONEY))}
            </Text>
          </Stack>
        </Row>
      </Card>
      {!dues.length && (
        <Notice tone="success" message={t(student.archived ? 'nothingDue' : 'payment.nothingOwed')} />
      )}
      {entry.needsAdvance && advance}
      <Stack gap="xs">
        <MoneyField large control={control} name="amount" label={t('amount')} onSubmit={form.submit} />
        {dues.length > 0 && (
          <AmountShortcuts
            dues={dues}
            usual={entry.usual}
            value={amount}
            onChange={(value) => entry.type(asTyped(value))}
          />
        )}
      </Stack>
      <ChoiceField
        control={control}
        name="mode"
        label={t('payment.mode')}
        look="tiles"
        options={PAYMENT_MODES.map((value) => ({
          value,
          label: t(`modes.${value}`),
          icon: MODE_ICONS[value],
        }))}
      />
      {!!payable && entry.mode === 'upi' && <UpiCode amount={payable} note={student.name} />}
      {!!payable && (
        <Card>
          <Text variant="capital">{t('payment.clears')}</Text>
          <Allocations unsaved allocations={allocate(dues, payable)} />
        </Card>
      )}
      <DateField control={control} name="date" label={t('date')} max={today} />
      <TextField
        control={control}
        name="reference"
        label={t('payment.reference')}
        hint={t('payment.referenceHint')}
        optional
        autoCorrect={false}
        onSubmit={form.submit}
      />
      {!entry.needsAdvance && advance}
    </Screen>
  );
}
