import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Loading, Screen, Stack, Text, Wordmark } from '../../components';
import { useSession, useSyncNow } from '../../hooks';
import { useProblemText } from '../../locales';
import type { State } from '../../store';

/** Stands between signing in and Home until the phone has its copy of the institute. */
export function FirstPullScreen() {
  const { t } = useTranslation(['account', 'common']);
  const problemText = useProblemText();
  const syncNow = useSyncNow();
  const { signOut } = useSession();
  const { problem, syncing } = useSelector((state: State) => state.status);
  const offline = problem?.code === 'needsConnection';

  return (
    <Screen title={t('firstPull.title')} bare width="narrow">
      <Stack align="center">
        <Wordmark />
      </Stack>
      {problem ? (
        <EmptyState
          icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone={offline ? 'warning' : 'danger'}
          title={t(offline ? 'common:remote.offline' : 'common:remote.failed')}
          message={offline ? t('firstPull.offline') : problemText(problem)}
          action={{ label: t('common:retry'), icon: 'refresh', busy: syncing, onPress: syncNow }}
        />
      ) : (
        <>
          <Text color="muted" align="center">
            {t('firstPull.title')}
          </Text>
          <Loading rows={4} />
        </>
      )}
      <Button label={t('signOut')} variant="ghost" small onPress={signOut} />
    </Screen>
  );
}
