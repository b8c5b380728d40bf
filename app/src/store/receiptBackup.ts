import { DAY_MS, RECENT_DAYS, type Instant } from '@takhti/domain';
import { noop } from 'es-toolkit';
import { listReceipts, type Receipt } from './lostPayments';
import { pack, unpack } from './pack';
import { KEY_PREFIX, type ListedKeyValues } from './ports';
import { selectCache } from './selectors';
import type { State, Store } from './store';

const BACKUP_KEY_PREFIX = `${KEY_PREFIX}receipts.`;
const FORMAT_VERSION = 1;
const RETENTION_MS = RECENT_DAYS * DAY_MS;

/**
 * A database restore also loses recent sessions, and the resulting 401 clears the cache that is needed to
 * detect lost payments. Receipts are therefore stored separately until the same user's next full pull.
 */
export function createReceiptBackup(store: Store, storage: ListedKeyValues, getTime: () => Instant) {
  async function listBackups() {
    const { user, member } = store.getState().session;
    const keys = await storage.getAllKeys().catch(() => []);
    return keys
      .filter((key) => key.startsWith(BACKUP_KEY_PREFIX))
      .map((key) => {
        const [userId, instituteId, createdAt] = key.slice(BACKUP_KEY_PREFIX.length).split('.');
        return {
          key,
          isExpired: getTime() - Number(createdAt) > RETENTION_MS,
          isCurrentUser: userId === user?.id,
          isCurrentInstitute: instituteId === member?.instituteId,
        };
      });
  }

  async function readBackup(key: string): Promise<Receipt[]> {
    const json = await storage.getItem(key);
    return json ? (unpack(JSON.parse(json).receipts) as Receipt[]) : [];
  }

  const removeBackup = (key: string) => storage.removeItem(key).catch(noop);

  return {
    /** Stores the receipts cached in `state`. Resolves to false if the storage write fails. */
    async writeBackup(state: State): Promise<boolean> {
      const receipts = listReceipts(selectCache(state));
      if (!receipts.length) return true;
      const { user, member } = state.session;
      const key = `${BACKUP_KEY_PREFIX}${user?.id}.${member?.instituteId}.${getTime()}`;
      try {
        await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, receipts: pack(receipts) }));
        return true;
      } catch {
        return false;
      }
    },

    /** Removes each of the current member's backups after `handleReceipts` resolves. Unreadable ones are kept. */
    async consumeBackups(handleReceipts: (receipts: Receipt[]) => Promise<void>) {
      for (const { key, isCurrentUser, isCurrentInstitute } of await listBackups()) {
        if (!isCurrentUser || !isCurrentInstitute) continue;
        const receipts = await readBackup(key).catch(noop);
        if (!receipts) continue;
        await handleReceipts(receipts);
        await removeBackup(key);
      }
    },

    /** Removes other users' expired backups, and the current user's backups of a former institute. */
    async pruneBackups() {
      for (const { key, isExpired, isCurrentUser, isCurrentInstitute } of await listBackups()) {
        const isStale = isCurrentUser ? !isCurrentInstitute : isExpired;
        if (isStale) await removeBackup(key);
      }
    },
  };
}

export type ReceiptBackup = ReturnType<typeof createReceiptBackup>;
