import type { Instant } from '@takhti/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Writer } from './writes/writer';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

/** What routes and jobs work with. An institute's rows change only through `writer`. */
export interface ServerContext {
  pool: Pool;
  db: Database;
  writer: Writer;
  clock: () => Instant;
  logger: Logger;
  mail: MailSettings | undefined;
}
