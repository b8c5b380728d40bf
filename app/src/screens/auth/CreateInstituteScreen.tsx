import { DEFAULT_REMINDER_HOUR, newInstituteForm } from '@takhti/domain';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceField, DetailRow, Row, Screen, TextField, useDialog } from '../../components';
import { useCommandForm, useSession, useTell } from '../../hooks';
import { useFormat } from '../../locales';
import { JoinCard } from './JoinCard';

export function CreateInstituteScreen() {
  const { t } = useTranslation('account');
  const format = useFormat();
  const dialog = useDialog();
  const tell = useTell();
  const { createInstitute, signOut, deleteAccount } = useSession();
  const { control, submit, busy } = useCommandForm({
    schema: newInstituteForm,
    defaultValues: { name: '', city: '', reminderHour: DEFAULT_REMINDER_HOUR },
    save: (values) => createInstitute({ ...values, language: format.language }),
    guard: false,
  });
  const hours = range(24).map((value) => ({
    value,
    label: format.time(`${String(value).padStart(2, '0')}:00`),
  }));

  async function askToDelete() {
    const sure = await dialog.confirm({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message'),
      confirmLabel: t('deleteAccount.action'),
      tone: 'danger',
    });
    if (sure) tell(await deleteAccount());
  }

  return (
    <Screen title={t('create.title')} subtitle={t('create.subtitle')} width="narrow">
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('create.name')}
          placeholder={t('create.nameExample')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="city"
          label={t('create.city')}
          optional
          autoCapitalize="words"
          onSubmit={submit}
        />
        <ChoiceField
          control={control}
          name="reminderHour"
          label={t('create.reminderHour')}
          hint={t('create.reminderHint')}
          options={hours}
        />
        <DetailRow label={t('create.currency')} value={t('create.rupee')} />
        <Button label={t('create.action')} busy={busy} onPress={submit} />
      </Card>
      <JoinCard />
      <Row justify="center" wrap>
        <Button label={t('signOut')} icon="log-out-outline" variant="ghost" small onPress={signOut} />
        <Button label={t('deleteAccount.action')} variant="ghost" tone="danger" small onPress={askToDelete} />
      </Row>
    </Screen>
  );
}
