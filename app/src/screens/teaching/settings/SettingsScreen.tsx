import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { Group, Screen, SettingsRow, Text } from '../../../components';
import { AccountActions } from '../../../components/settings/AccountActions';
import { PreferenceRows } from '../../../components/settings/PreferenceRows';
import { ProfileCard } from '../../../components/settings/ProfileCard';
import { useActor, useInstitute } from '../../../hooks';
import { useStack } from '../../../navigation';

const OWNER_ROWS = [
  {
    route: 'InstituteForm',
    icon: 'business-outline',
    tone: 'primary',
    label: 'institute.title',
    hint: 'institute.hint',
  },
  { route: 'Tutors', icon: 'school-outline', tone: 'violet', label: 'staff.title', hint: 'staff.hint' },
  {
    route: 'MessageSettings',
    icon: 'notifications-outline',
    tone: 'warning',
    label: 'settings.messages',
    hint: 'settings.messagesHint',
  },
  {
    route: 'Import',
    icon: 'cloud-upload-outline',
    tone: 'info',
    label: 'settings.import',
    hint: 'settings.importHint',
  },
  {
    route: 'Export',
    icon: 'download-outline',
    tone: 'success',
    label: 'settings.export',
    hint: 'settings.exportHint',
  },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const institute = useInstitute();
  const owner = useActor().role === 'owner';
  return (
    <Screen title={t('common:menu.Settings')} subtitle={institute.name} width="form">
      <ProfileCard />
      {owner && (
        <Group title={t('settings.institute')}>
          {OWNER_ROWS.map(({ route, label, hint, ...look }) => (
            <SettingsRow
              key={route}
              {...look}
              label={t(label)}
              hint={t(hint)}
              onPress={() => stack.navigate(route)}
            />
          ))}
        </Group>
      )}
      <PreferenceRows />
      <AccountActions />
      <Text variant="caption" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
