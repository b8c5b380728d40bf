import { LIMITS, type Command } from '@takhti/domain';
import type { OutboxItem } from './outboxItems';

/** Well under the server's limit, so that a push gets through a poor connection before it times out. */
const PUSH_BYTES = 100_000;
const ENVELOPE_BYTES = 1000;

const bytesOf = (command: Command) => new TextEncoder().encode(JSON.stringify(command)).length;

export const fitsInAPush = (command: Command) => bytesOf(command) <= LIMITS.pushBytes - ENVELOPE_BYTES;

/** The oldest items that fit in one push: at least one, and up to `most`. */
export function nextPush(pending: readonly OutboxItem[], most: number): OutboxItem[] {
  const items = pending.slice(0, most);
  let bytes = 0;
  const over = items.findIndex(({ command }) => (bytes += bytesOf(command)) > PUSH_BYTES);
  return over < 0 ? items : items.slice(0, Math.max(1, over));
}
