import { useFocusEffect } from '@react-navigation/native';
import { handledBundles, queueOf } from '@takhti/domain';
import { useCallback, useMemo } from 'react';
import { useBook, useEmailReady, useSyncNow } from '../../hooks';

/** Pulls whenever its screen is opened, as a colleague may have sent some of it. */
export function useQueue() {
  const book = useBook();
  const emailReady = useEmailReady();
  const syncNow = useSyncNow();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));
  return useMemo(
    () => ({ ...queueOf(book, emailReady), handled: handledBundles(book.messages.values()) }),
    [book, emailReady],
  );
}
