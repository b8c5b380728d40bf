import { parse, v5 } from 'uuid';

export type Id = string;

// Stored ids depend on this value and on the order of the parts: neither may ever change.
const NAMESPACE = parse('6f1d0c5e-7a4b-4c39-9d52-3b8e2a71f4c6');

/** The id that every phone and the server arrive at for the same thing, without talking. */
export const deriveId = (...parts: (string | number)[]): Id => v5(parts.join('/'), NAMESPACE);
