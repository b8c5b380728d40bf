import { Platform } from 'react-native';

const MB = 1024 * 1024;
// Android's defaults. The app's config raises the total, but nothing raises the size of a row that can be read.
const ANDROID_TOTAL_BYTES = 6 * MB;
const ANDROID_READABLE_BYTES = 2 * MB;

/** What AsyncStorage holds, and the ways in which a test can break it. */
export const storage = {
  items: new Map<string, string>(),
  full: false,
  unreadableKeys: new Set<string>(),
  reset() {
    Object.assign(storage, { items: new Map(), full: false, unreadableKeys: new Set() });
  },
};

const bytesIn = (items: Map<string, string>) =>
  [...items].reduce((sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value), 0);

function read(key: string) {
  const value = storage.items.get(key) ?? null;
  if (storage.unreadableKeys.has(key)) throw new Error('Failed to read storage file.');
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_READABLE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function writeAtomically(pairs: [string, string][]) {
  if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('Only strings can be stored');
  const items = new Map([...storage.items, ...pairs]);
  if (storage.full || (Platform.OS === 'android' && bytesIn(items) > ANDROID_TOTAL_BYTES)) {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  storage.items = items;
}

export const asyncStorageModule = {
  getItem: async (key: string) => read(key),
  multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
  getAllKeys: async () => [...storage.items.keys()],
  setItem: async (key: string, value: string) => writeAtomically([[key, value]]),
  async multiSet(pairs: [string, string][]) {
    if (Platform.OS === 'android') return writeAtomically(pairs);
    for (const [key, value] of pairs) await asyncStorageModule.setItem(key, value);
  },
  removeItem: async (key: string) => void storage.items.delete(key),
  multiRemove: async (keys: string[]) => keys.forEach((key) => storage.items.delete(key)),
  clear: async () => storage.items.clear(),
};
