import { createTest, type Id, type Test } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  NumberField,
  Screen,
  TextField,
  useDialog,
} from '../../../components';
import { TestGate } from '../../../components/assessments/TestGate';
import { NoBatches } from '../../../components/classes/NoBatches';
import { useBatchOptions } from '../../../components/people/useBatchOptions';
import { useCommandForm, useSave, useTell, useToday } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

function TestForm({ test, batchId }: { test?: Test; batchId?: Id }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const dialog = useDialog();
  const save = useSave();
  const tell = useTell();
  const today = useToday();
  const batches = useBatchOptions();
  const onlyBatchId = batches.length === 1 ? batches[0]?.value : undefined;

  const form = useCommandForm({
    schema: createTest.payload,
    defaultValues: test ?? { batchId: batchId ?? onlyBatchId ?? '', title: '', date: today, maxMarks: '' },
    save: (values) =>
      test ? save('test.update', { ...values, testId: test.id }) : save('test.create', values),
    onSaved: ({ id }) => (test ? stack.goBack() : stack.replace('Marks', { testId: id })),
  });
  const { control } = form;

  async function remove({ id, title }: Test) {
    const sure = await dialog.confirm({
      tone: 'danger',
      title: t('tests.deleteQuestion', { title }),
      message: t('tests.deleteHint'),
      confirmLabel: t('tests.delete'),
    });
    if (!sure) return;
    form.reset();
    if (tell(await save('test.delete', { testId: id })).ok) stack.pop(2);
  }

  if (!test && !batches.length) {
    return (
      <Screen title={t('tests.new')}>
        <NoBatches />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(test ? 'tests.edit' : 'tests.new')}
      width="form"
      footer={
        <Button label={t(test ? 'saveChanges' : 'tests.create')} busy={form.busy} onPress={form.submit} />
      }
    >
      <Card>
        {!test && <ChoiceField control={control} name="batchId" label={t('batch')} options={batches} />}
        <TextField
          control={control}
          name="title"
          label={t('tests.title')}
          placeholder={t('tests.titleExample')}
        />
        <NumberField control={control} name="maxMarks" label={t('tests.maxMarks')} onSubmit={form.submit} />
        <DateField control={control} name="date" label={t('tests.date')} />
      </Card>
      {test && (
        <Button
          variant="ghost"
          tone="danger"
          icon="trash-outline"
          label={t('tests.delete')}
          onPress={() => remove(test)}
        />
      )}
    </Screen>
  );
}

export function TestFormScreen() {
  const { testId, batchId } = useParams<'TestForm'>();
  if (!testId) return <TestForm batchId={batchId} />;
  return <TestGate testId={testId}>{(test) => <TestForm test={test} />}</TestGate>;
}
