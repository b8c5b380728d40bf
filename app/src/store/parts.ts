import type { Endpoints } from '../api';
import type { Clock } from './clock';
import type { ReceiptBackup } from './receiptBackup';
import type { Outbox } from './outbox';
import type { Store } from './store';

/** What signing in, syncing and saving all work with. */
export interface Parts {
  store: Store;
  server: Endpoints;
  outbox: Outbox;
  receiptBackup: ReceiptBackup;
  clock: Clock;
  /** Writes whatever has changed to storage. */
  checkpoint(): Promise<void>;
}
