import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { DEFAULT_CONTROLS, type Controls } from '../controls';

const STORAGE_KEY = 'dev.controls';

/** `npm run dev` names its server. An export is served by the server that it talks to. */
export const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin;

let controls = DEFAULT_CONTROLS;
const listeners = new Set<() => void>();

export const currentControls = () => controls;

export async function applyControls(next: Controls): Promise<void> {
  controls = next;
  listeners.forEach((listener) => listener());
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
}

async function askServer(init?: RequestInit): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/controls`, init);
  if (!response.ok) throw new Error(`The dev server answered ${response.status}`);
  await applyControls(await response.json());
}

/** An app that starts offline keeps the clock that it had. */
export const loadControls = (): Promise<void> =>
  askServer().catch(async () => {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    if (stored) await applyControls(JSON.parse(stored));
  });

/** The server answers once it has run the jobs that are due by its new clock. */
export const changeControls = (change: Partial<Controls>): Promise<void> =>
  askServer({
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(change),
  });

export function watchControls(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useControls = () => useSyncExternalStore(watchControls, currentControls);
