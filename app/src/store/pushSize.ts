import { LIMITS, type Command } from '@takhti/domain';
import type { OutboxItem } from './outboxItems';

/** Well under the server's limit, so that a push gets through a poor connection before it times out. */
export const PUSH_BYTES = 100_000;
const ENVELOPE_BYTES = 1000;

const bytesOf = (command: Command) => new TextEncoder().encode(JSON.stringify(command)).length;

export const fitsInAPush = (command: Command) => bytesOf(command) <= LIMITS.pushBytes - ENVELOPE_BYTES;

/** The oldest items that fit in `budget` bytes, and always at least one. */
export function nextPush(pending: readonly OutboxItem[], budget: number): OutboxItem[] {
  const items = pending.slice(0, LIMITS.commandsPerPush);
  let bytes = 0;
  const over = items.findIndex(({ command }) => (bytes += bytesOf(command)) > budget);
  return over < 0 ? items : items.slice(0, Math.max(1, over));
}
