import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Browsers hide `randomUUID` on plain-http origins, but not `getRandomValues`. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
