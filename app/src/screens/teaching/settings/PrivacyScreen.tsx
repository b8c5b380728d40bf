import { useTranslation } from 'react-i18next';
import { Card, IconSquare, Row, Screen, Text } from '../../../components';

const TOPICS = [
  { name: 'you', icon: 'person-outline', tone: 'primary' },
  { name: 'identifiers', icon: 'finger-print-outline', tone: 'violet' },
  { name: 'families', icon: 'people-outline', tone: 'info' },
  { name: 'where', icon: 'server-outline', tone: 'warning' },
  { name: 'never', icon: 'eye-off-outline', tone: 'success' },
  { name: 'deleting', icon: 'trash-outline', tone: 'danger' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('people');
  return (
    <Screen title={t('privacy.title')} width="form">
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md">
            <IconSquare icon={icon} tone={tone} />
            <Text role="heading" aria-level={2} variant="subheading" grow>
              {t(`privacy.${name}.title`)}
            </Text>
          </Row>
          <Text>{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
