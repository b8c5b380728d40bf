import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useToast } from '..';
import { useSyncNow, useTell } from '../../hooks';

/** A sync that somebody asked for, which says so when it fails. */
export function useManualSync() {
  const syncNow = useSyncNow();
  const tell = useTell();
  const [busy, setBusy] = useState(false);
  async function sync() {
    setBusy(true);
    return tell(await syncNow().finally(() => setBusy(false)));
  }
  return { busy, sync };
}

/** For a header. Browsers have no pull to refresh. */
export function SyncButton() {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { busy, sync } = useManualSync();
  async function onPress() {
    if ((await sync()).ok) toast.success(t('banner.upToDate'));
  }
  return <IconButton icon="sync-outline" label={t('banner.refresh')} busy={busy} onPress={onPress} />;
}
