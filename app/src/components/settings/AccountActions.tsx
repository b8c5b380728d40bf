import { isLastOwner } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Button, Group, SettingsRow, useDialog } from '..';
import {
  useActor,
  useAttention,
  useBook,
  useInstitute,
  usePendingIds,
  useSession,
  useTell,
} from '../../hooks';
import { useProblemText } from '../../locales';
import { useStack } from '../../navigation';

export function AccountActions() {
  const { t } = useTranslation('people');
  const problemText = useProblemText();
  const stack = useStack();
  const dialog = useDialog();
  const tell = useTell();
  const session = useSession();
  const { role, memberId } = useActor();
  const institute = useInstitute().name;
  const lastOwner = isLastOwner(useBook(), memberId);
  const count = usePendingIds().size + useAttention().items.length;

  async function depart(way: 'leaveInstitute' | 'deleteAccount') {
    if (lastOwner)
      return dialog.alert({
        tone: 'warning',
        title: t('account.onlyOwner'),
        message: problemText('lastOwner'),
      });
    const effect = t(`account.${way}.effect`, { institute });
    const sure = await dialog.confirm({
      tone: 'danger',
      title: t(`account.${way}.question`, { institute }),
      message: count ? `${t('account.unsyncedLost', { count })} ${effect}` : effect,
      confirmLabel: t(`account.${way}.label`),
    });
    if (sure) tell(await session[way]());
  }

  async function signOut() {
    const sure = await dialog.confirm(
      count
        ? {
            tone: 'warning',
            title: t('account.unsynced', { count }),
            message: t('account.unsyncedKept'),
            confirmLabel: t('account.signOutAnyway'),
          }
        : {
            title: t('account.signOutQuestion'),
            message: t('account.allSynced'),
            confirmLabel: t('account.signOut'),
          },
    );
    if (sure) await session.signOut();
  }

  return (
    <>
      <Group title={t('account.title')} tone="danger">
        <SettingsRow
          icon="exit-outline"
          tone="danger"
          label={t('account.leaveInstitute.label')}
          hint={t('account.leaveInstitute.hint')}
          onPress={() => depart('leaveInstitute')}
        />
        <SettingsRow
          icon="person-remove-outline"
          tone="danger"
          label={t('account.deleteAccount.label')}
          hint={t('account.deleteAccount.hint')}
          onPress={() => depart('deleteAccount')}
        />
        {role === 'owner' && (
          <SettingsRow
            icon="trash-outline"
            tone="danger"
            label={t('deleting.title')}
            hint={t('deleting.hint')}
            onPress={() => stack.navigate('DeleteInstitute')}
          />
        )}
      </Group>
      <Button
        variant="secondary"
        tone="danger"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={signOut}
      />
    </>
  );
}
