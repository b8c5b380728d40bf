import {
  byName,
  later,
  monthlyFeeOf,
  monthOf,
  moveBatch,
  NO_MONEY,
  type Enrolment,
  type Student,
} from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  EmptyState,
  MoneyField,
  Notice,
  Screen,
  useToast,
} from '../../../components';
import { EffectPreview } from '../../../components/fees/EffectPreview';
import { feeName } from '../../../components/fees/names';
import { StudentGate } from '../../../components/fees/StudentGate';
import { usePreview } from '../../../components/fees/usePreview';
import { useBook, useCommandForm, useHistory, useSave, useToday, type History } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

export function MoveBatchScreen() {
  const { t } = useTranslation('fees');
  const enrolment = useBook().enrolments.get(useParams<'MoveBatch'>().enrolmentId);
  const history = useHistory(enrolment ? { of: 'student', studentId: enrolment.studentId } : null);
  return (
    <StudentGate title={t('move.title')} studentId={enrolment?.studentId} history={history}>
      {(student) => enrolment && <MoveForm student={student} enrolment={enrolment} history={history} />}
    </StudentGate>
  );
}

function MoveForm({
  student,
  enrolment,
  history,
}: {
  student: Student;
  enrolment: Enrolment;
  history: History;
}) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const toast = useToast();
  const today = useToday();
  const save = useSave();
  const preview = usePreview();
  const { batches } = history.book;
  const { control, submit, busy } = useCommandForm({
    schema: moveBatch.payload,
    defaultValues: {
      studentId: student.id,
      enrolmentId: enrolment.id,
      batchId: '',
      startDate: later(today, enrolment.startDate),
      feeOverride: '',
    },
    save: (values) => save('enrolment.move', values),
    onSaved(_, { batchId }) {
      toast.success(t('move.done', { batch: batches.get(batchId)?.name }));
      stack.goBack();
    },
  });
  const values = useWatch({ control });
  const source = batches.get(enrolment.batchId);
  const target = batches.get(values.batchId ?? '');
  const others = [...batches.values()]
    .filter(({ id, archived }) => !archived && id !== enrolment.batchId)
    .sort(byName);
  // An earlier month's credit depends on dues that were paid, which are not on the phone.
  const knowable = history.data || monthOf(values.startDate ?? '') >= monthOf(today);

  if (!others.length) {
    return (
      <Screen title={t('move.title')} subtitle={student.name}>
        <EmptyState
          icon="albums-outline"
          title={t('move.nowhere')}
          message={t('move.nowhereHint')}
          action={{ label: t('move.addBatch'), icon: 'add', onPress: () => stack.navigate('BatchForm') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('move.title')}
      subtitle={student.name}
      width="form"
      footer={
        <Button
          label={target ? t('move.confirm', { batch: target.name }) : t('move.title')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Notice
        icon="swap-horizontal"
        title={
          source &&
          `${t('move.from', { batch: source.name })} · ${feeName(monthlyFeeOf(enrolment, source), format.language)}`
        }
        message={t('move.explain')}
      />
      <Card>
        <ChoiceField
          control={control}
          name="batchId"
          label={t('move.to')}
          look="sheet"
          options={others.map(({ id, name, monthlyFee }) => ({
            value: id,
            label: name,
            hint: feeName(monthlyFee ?? NO_MONEY, format.language),
          }))}
        />
        <DateField control={control} name="startDate" label={t('move.startDate')} min={enrolment.startDate} />
        <MoneyField
          control={control}
          name="feeOverride"
          label={t('ownFee.field')}
          optional
          hint={target && t('ownFee.hint', { amount: format.money(target.monthlyFee ?? NO_MONEY) })}
        />
      </Card>
      {knowable ? (
        <EffectPreview outcome={preview(history.book, 'enrolment.move', values)} />
      ) : (
        <Notice tone="warning" message={t('move.offline')} />
      )}
    </Screen>
  );
}
