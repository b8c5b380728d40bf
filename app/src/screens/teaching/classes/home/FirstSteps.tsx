import { useTranslation } from 'react-i18next';
import { Group, SettingsRow } from '../../../../components';

const STEPS = [
  { name: 'students', icon: 'people', tone: 'info' },
  { name: 'attendance', icon: 'checkmark-done', tone: 'success' },
  { name: 'fees', icon: 'wallet', tone: 'warning' },
] as const;

/** What a new owner can expect once there is a batch. */
export function FirstSteps() {
  const { t } = useTranslation('classes');
  return (
    <Group title={t('first.then')}>
      {STEPS.map(({ name, ...look }) => (
        <SettingsRow key={name} {...look} label={t(`first.${name}`)} hint={t(`first.${name}Hint`)} />
      ))}
    </Group>
  );
}
