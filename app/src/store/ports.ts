import type { Id, Instant } from '@takhti/domain';
import type { AxiosAdapter } from 'axios';

export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListedKeyValues extends KeyValues {
  getAllKeys(): Promise<readonly string[]>;
}

/** All that the store knows of the device, so that it also runs under Node. */
export interface Ports {
  apiUrl: string;
  adapter?: AxiosAdapter;
  storage: ListedKeyValues;
  /** Holds the session token. */
  secrets: KeyValues;
  now(): Instant;
  newId(): Id;
}

// expo-secure-store refuses the colon of redux-persist's own prefix.
export const KEY_PREFIX = 'takhti.';
