import { canOpenURL, openURL } from 'expo-linking';
import type { Links } from './types';

export const links: Links = { canOpenURL, openURL };
