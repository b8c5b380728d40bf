import { noop } from 'es-toolkit';
import type { Client } from '../client';

/** A phone runs one copy of the app. */
export const watchOtherTabs = (_: Client): (() => void) => noop;
