import { LANGUAGES, setMessaging, TEMPLATE_IDS } from '@takhti/domain';
import { pick, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  Columns,
  Group,
  IconSquare,
  MultiChoiceField,
  Notice,
  Screen,
  SectionHeading,
  SettingsRow,
  Stack,
  SwitchField,
  useToast,
} from '../../../components';
import { WORDING_LOOKS } from '../../../components/messages/looks';
import { useBook, useCommandForm, useEmailReady, useInstitute, useOnline, useSave } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useStack } from '../../../navigation';

const MOST_DAYS = 60;

export function MessageSettingsScreen() {
  const { t } = useTranslation(['messages', 'common']);
  const { templates } = useBook();
  const emailReady = useEmailReady();
  const format = useFormat();
  const institute = useInstitute();
  const online = useOnline();
  const save = useSave();
  const stack = useStack();
  const toast = useToast();

  const form = useCommandForm({
    schema: setMessaging.payload,
    defaultValues: pick(institute, setMessaging.payload.keyof().options),
    save: (values) => save('institute.setMessaging', values),
    onSaved() {
      toast.success(t('common:saved'));
    },
  });
  const { control } = form;

  const hours = range(24).map((value) => ({
    value,
    label: format.time(`${String(value).padStart(2, '0')}:00`),
  }));
  const days = range(MOST_DAYS + 1).map((value) => ({
    value,
    label: value ? t('settings.days', { count: value }) : t('settings.onTheDay'),
  }));

  return (
    <Screen
      title={t('settings.title')}
      width="wide"
      footer={<Button label={t('common:save')} busy={form.busy} onPress={form.submit} />}
    >
      {!online && <Notice tone="warning" icon="cloud-offline" message={t('settings.offline')} />}
      <Columns>
        <Stack gap="lg">
          <Stack gap="sm">
            <SectionHeading title={t('settings.reminders')} tone="warning" />
            <Card>
              <ChoiceField
                control={control}
                name="reminderHour"
                label={t('settings.hour')}
                hint={t('settings.hourHint')}
                options={hours}
              />
              <MultiChoiceField
                control={control}
                name="remindDaysBefore"
                label={t('settings.before')}
                placeholder={t('settings.never')}
                options={days}
              />
              <MultiChoiceField
                control={control}
                name="remindDaysAfter"
                label={t('settings.after')}
                hint={t('settings.daysHint')}
                placeholder={t('settings.never')}
                options={days.slice(1)}
              />
            </Card>
          </Stack>
          <Group title={t('settings.alerts')} tone="danger">
            <SwitchField
              control={control}
              name="alertAbsent"
              label={t('settings.alertAbsent')}
              hint={t('settings.alertAbsentHint')}
              flush={false}
            />
            <SwitchField
              control={control}
              name="alertLate"
              label={t('settings.alertLate')}
              hint={t('settings.alertLateHint')}
              flush={false}
            />
            <SwitchField
              control={control}
              name="messageStudents"
              label={t('settings.students')}
              hint={t('settings.studentsHint')}
              flush={false}
            />
          </Group>
          <Group title={t('panes.email')} tone="info">
            <SettingsRow
              icon="mail-outline"
              tone={emailReady ? 'success' : 'warning'}
              label={t(emailReady ? 'email.on' : 'email.off')}
              hint={t(emailReady ? 'email.onHint' : 'email.offHint')}
            />
          </Group>
        </Stack>
        <Stack gap="sm">
          <SectionHeading title={t('settings.templates')} />
          <Card>
            <ChoiceField
              control={control}
              name="language"
              label={t('settings.language')}
              hint={t('settings.languageHint')}
              look="segments"
              options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            />
          </Card>
          <Group>
            {TEMPLATE_IDS.map((id) => (
              <SettingsRow
                key={id}
                leading={
                  <IconSquare
                    icon={`${WORDING_LOOKS[id].icon}-outline`}
                    tone={WORDING_LOOKS[id].tone}
                    size={42}
                  />
                }
                label={t(`wording.${id}`)}
                hint={t(`template.when.${id}`)}
                value={templates.get(id)?.text ? t('template.edited') : undefined}
                onPress={() => stack.navigate('TemplateEditor', { id })}
              />
            ))}
          </Group>
        </Stack>
      </Columns>
    </Screen>
  );
}
