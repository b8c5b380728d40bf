import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconSquare, Row, Text, useToast } from '../../components';
import { useSession, useTell } from '../../hooks';

/** For a tutor who signed in before their invite was made. */
export function JoinCard() {
  const { t } = useTranslation('account');
  const toast = useToast();
  const tell = useTell();
  const { user, refresh } = useSession();
  const [busy, setBusy] = useState(false);

  async function checkAgain() {
    setBusy(true);
    const result = tell(await refresh());
    setBusy(false);
    if (result.ok && !result.value.member)
      toast.info(t('join.noInvite'), { message: t('join.noInviteHint') });
  }

  return (
    <Card tone="info">
      <Row gap="md">
        <IconSquare icon="mail-open-outline" tone="info" />
        <Text grow selectable>
          {t('join.ask', { email: user?.email })}
        </Text>
      </Row>
      <Button
        label={t('join.check')}
        icon="refresh"
        variant="secondary"
        tone="info"
        small
        busy={busy}
        onPress={checkAgain}
      />
    </Card>
  );
}
