import type { Problem } from '@takhti/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Icon, Notice, Row, Screen, Stack, Text } from '../../components';
import { useServices, useSession } from '../../hooks';
import { useProblemText } from '../../locales';
import type { SignInError } from '../../services/types';
import type { State } from '../../store';
import { makeStyles } from '../../theme';
import { AppearanceSwitches } from './AppearanceSwitches';
import { WelcomeArt } from './WelcomeArt';

export function SignInScreen() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const problemText = useProblemText();
  const { SignIn } = useServices();
  const { signIn } = useSession();
  const expired = useSelector((state: State) => state.status.signedOutByServer);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Problem | Exclude<SignInError, 'cancelled'>>();

  const onError = useCallback(
    (error: SignInError) => setFailure(error === 'cancelled' ? undefined : error),
    [],
  );
  const onToken = useCallback(
    async (idToken: string) => {
      setFailure(undefined);
      setBusy(true);
      const result = await signIn(idToken);
      setBusy(false);
      if (!result.ok) setFailure(result.problem);
    },
    [signIn],
  );

  return (
    <Screen title={t('signIn.title')} bare width="narrow">
      <AppearanceSwitches />
      <Stack gap="xl" justify="center" style={styles.middle}>
        <Stack align="center" gap="sm">
          <WelcomeArt />
          <Text role="heading" aria-level={1} variant="figure">
            {t('common:appName')}
          </Text>
          <Text color="muted" align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
        <Card stripe="primary" stripeSide="top" style={styles.card}>
          <Stack gap="xs">
            <Text variant="title">{t('signIn.title')}</Text>
            <Text variant="caption">{t('signIn.hint')}</Text>
          </Stack>
          {expired && <Notice message={t('signIn.expired')} />}
          <SignIn busy={busy} onToken={onToken} onError={onError} />
          {failure && (
            <Notice
              tone="danger"
              message={typeof failure === 'string' ? t(`signIn.errors.${failure}`) : problemText(failure)}
            />
          )}
        </Card>
        <Row justify="center">
          <Icon name="cloud-offline-outline" size={16} />
          <Text variant="caption" style={styles.promise}>
            {t('signIn.worksOffline')}
          </Text>
        </Row>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  middle: { flexGrow: 1 },
  card: { gap: space.lg, padding: 20, borderRadius: radius.xl },
  promise: { flexShrink: 1 },
}));
