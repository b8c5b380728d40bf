import type { Client } from '../client';
import { OUTBOX_PREFIX } from '../outbox';
import { KEY_PREFIX } from '../ports';

/** Tabs share storage, and the browser tells each of the others' writes. */
export function watchOtherTabs({ store, reloadOutbox }: Client): () => void {
  function onStorage({ key, newValue }: StorageEvent) {
    if (key?.startsWith(OUTBOX_PREFIX)) void reloadOutbox();
    if (key !== `${KEY_PREFIX}session`) return;
    // Signing in or out in one tab does so in all.
    const token: string | null = newValue && JSON.parse(newValue).token;
    if (token !== store.getState().session.token) window.location.reload();
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
