import { useTranslation } from 'react-i18next';
import { Avatar, Card, Pill, Row, Stack, Text } from '..';
import { useActor, useSession } from '../../hooks';

export function ProfileCard() {
  const { t } = useTranslation('people');
  const { user } = useSession();
  const { role } = useActor();
  if (!user) return null;
  const name = user.name || user.email;
  return (
    <Card stripe="violet" stripeSide="top">
      <Row gap="lg">
        <Avatar name={name} size={62} />
        <Stack gap="xs" grow>
          <Stack gap={0}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption">{user.email}</Text>
          </Stack>
          <Pill
            tone="violet"
            icon={role === 'owner' ? 'shield-checkmark' : 'school'}
            label={t(`roles.${role}`)}
          />
        </Stack>
      </Row>
    </Card>
  );
}
