import { deleteInstituteForm } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Group, IconSquare, Screen, SettingsRow, Text, TextField } from '../../../components';
import { useCommandForm, useInstitute, useSession } from '../../../hooks';
import { useStack } from '../../../navigation';

export function DeleteInstituteScreen() {
  const { t } = useTranslation('people');
  const stack = useStack();
  const { deleteInstitute } = useSession();
  const institute = useInstitute().name;
  const form = useCommandForm({
    schema: deleteInstituteForm,
    guard: false,
    defaultValues: { name: '' },
    save: ({ name }) => deleteInstitute(name),
  });
  return (
    <Screen
      title={t('deleting.title')}
      width="form"
      footer={
        <Button variant="danger" label={t('deleting.confirm')} busy={form.busy} onPress={form.submit} />
      }
    >
      <Card tone="danger">
        <IconSquare icon="warning" tone="danger" solid />
        <Text variant="heading">{t('deleting.warning')}</Text>
        <Text>{t('deleting.effect', { institute })}</Text>
      </Card>
      <Group>
        <SettingsRow
          icon="download-outline"
          label={t('deleting.export')}
          hint={t('settings.exportHint')}
          onPress={() => stack.navigate('Export')}
        />
      </Group>
      <Card>
        <Text variant="subheading">{institute}</Text>
        <TextField
          control={form.control}
          name="name"
          label={t('deleting.typeName')}
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
