import { updateInstitute } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmailField,
  PhoneField,
  Screen,
  SectionHeading,
  TextField,
  useToast,
} from '../../../components';
import { useCommandForm, useInstitute, useSave } from '../../../hooks';
import { useStack } from '../../../navigation';

export function InstituteFormScreen() {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const toast = useToast();
  const save = useSave();
  const form = useCommandForm({
    schema: updateInstitute.payload,
    defaultValues: useInstitute(),
    save: (values) => save('institute.update', values),
    onSaved() {
      toast.success(t('common:saved'));
      stack.goBack();
    },
  });
  const { control } = form;
  return (
    <Screen
      title={t('institute.title')}
      width="form"
      footer={<Button label={t('saveChanges')} busy={form.busy} onPress={form.submit} />}
    >
      <SectionHeading title={t('institute.letterhead')} />
      <Card>
        <TextField control={control} name="name" label={t('institute.name')} autoCapitalize="words" />
        <TextField
          control={control}
          name="address"
          label={t('institute.address')}
          autoCapitalize="words"
          optional
        />
        <TextField
          control={control}
          name="city"
          label={t('institute.city')}
          autoCapitalize="words"
          optional
        />
        <PhoneField control={control} name="phone" label={t('institute.phone')} optional nullable />
      </Card>
      <SectionHeading title={t('institute.payments')} tone="success" />
      <Card>
        <EmailField
          control={control}
          name="upiId"
          label={t('institute.upiId')}
          hint={t('institute.upiHint')}
          placeholder="name@bank"
          autoComplete="off"
          onSubmit={form.submit}
          optional
          nullable
        />
      </Card>
    </Screen>
  );
}
