import { studentForm, type Id } from '@takhti/domain';
import { pick } from 'es-toolkit';
import { useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Card,
  DateField,
  MultiChoiceField,
  Row,
  Screen,
  SectionHeading,
  useToast,
} from '../../../components';
import { useCommandForm, useHistory, useSave, useToday } from '../../../hooks';
import { useStack } from '../../../navigation';
import { BillingChoice } from '../../../components/people/DuesPreview';
import { OwnFees } from '../../../components/people/OwnFees';
import { StudentFields, type StudentValues } from '../../../components/people/StudentFields';
import { useBatchOptions } from '../../../components/people/useBatchOptions';
import { useBilling, type Billing } from '../../../components/people/useBilling';
import { useDuplicateCheck } from '../../../components/people/useDuplicateCheck';

const BLANK = {
  name: '',
  parentPhone: '',
  parentName: '',
  parentEmail: null,
  phone: null,
  channel: 'whatsapp',
  ownFees: {},
} as const;

// Dues do not depend on who joins, so they can show before the contacts are typed.
const ANYONE = { name: '?', parentPhone: '9999999999' };

/** A fee left behind for an unticked batch is out of sight, so it must not block saving. */
const withShownFees = (values: StudentValues): StudentValues => ({
  ...values,
  ownFees: pick(values.ownFees ?? {}, values.batchIds ?? []),
});
const schema = z.transform(withShownFees).pipe(studentForm);

export function NewStudent({ batchId }: { batchId?: Id }) {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const toast = useToast();
  const save = useSave();
  const today = useToday();
  const batchOptions = useBatchOptions();
  // A student who comes back after a long gap is the likeliest duplicate.
  const { book } = useHistory({ of: 'archived' });
  const acceptDuplicate = useDuplicateCheck(book);
  const addingAnother = useRef(false);

  const form = useCommandForm({
    schema,
    defaultValues: { ...BLANK, joinDate: today, batchIds: batchId ? [batchId] : [] },
    async save(values) {
      if (!(await acceptDuplicate(values))) return;
      const billFrom = await billing.billFrom();
      return billFrom === undefined ? undefined : save('student.create', { ...values, billFrom });
    },
    onSaved(_, { name, joinDate, batchIds }) {
      toast.success(t('form.added', { name }));
      if (!addingAnother.current) return stack.goBack();
      form.setFocus('name');
      form.reset({ ...BLANK, joinDate, batchIds }, { keepFieldsRef: true });
    },
  });
  const { control } = form;
  const [joinDate, batchIds = [], ownFees] = useWatch({ control, name: ['joinDate', 'batchIds', 'ownFees'] });
  const billing: Billing = useBilling(
    book,
    'student.create',
    withShownFees({ ...ANYONE, joinDate, batchIds, ownFees }),
  );

  function submit(another: boolean) {
    addingAnother.current = another;
    return form.submit();
  }

  return (
    <Screen
      title={t('students.add')}
      width="form"
      footer={
        <Row align="stretch">
          <Button
            variant="secondary"
            label={t('form.saveAndAdd')}
            disabled={form.busy}
            onPress={() => submit(true)}
            style={styles.button}
          />
          <Button
            icon="checkmark"
            label={t('common:save')}
            busy={form.busy}
            onPress={() => submit(false)}
            style={styles.button}
          />
        </Row>
      }
    >
      <FormProvider {...form}>
        <StudentFields book={book}>
          <SectionHeading title={t('form.admission')} />
          <Card>
            {batchOptions.length > 0 && (
              <MultiChoiceField
                control={control}
                name="batchIds"
                label={t('batches')}
                options={batchOptions}
              />
            )}
            <DateField
              control={control}
              name="joinDate"
              label={t('form.joinDate')}
              hint={t('form.joinDateHint')}
            />
            <OwnFees batches={batchIds.flatMap((id) => book.batches.get(id) ?? [])} />
          </Card>
          <BillingChoice billing={billing} />
        </StudentFields>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
