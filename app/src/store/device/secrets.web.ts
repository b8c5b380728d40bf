import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValues } from '../ports';

/** Browsers have no keychain. */
export const secrets: KeyValues = AsyncStorage;
