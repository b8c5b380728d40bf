import {
  eachTable,
  tutorsWithNewScope,
  type Book,
  type Changes,
  type Id,
  type Instant,
  type Selection,
} from '@takhti/domain';
import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { drizzleOn, type Database } from '../db/database';
import { cursors, instituteVersions, type ReceiptSerials, type TableVersions } from '../db/schema';
import { runPrepared, Statement } from '../db/statement';
import type { Stamp } from '../rows/children';
import { loadBook } from '../rows/load';
import { RowWriter } from '../rows/rowWriter';
import { writeChanges } from '../rows/writeChanges';
import { numberReceipts } from './receipts';

const MOVE_SCOPES = `
  update members set scope_version = $2
  where institute_id = $1 and role = 'tutor' and ($3::uuid[] is null or id = any($3))`;

/** The locked row of `institute_versions`. */
export interface VersionRow {
  /** The version that this transaction's changes are stamped with. */
  nextVersion: number;
  tableVersions: TableVersions;
  receiptSerials: ReceiptSerials;
}

/** One transaction that holds an institute's lock. */
export class LockedInstitute {
  /** What it has stored so far. */
  readonly stored: Changes[] = [];

  constructor(
    readonly client: PoolClient,
    readonly instituteId: Id,
    readonly lock: Promise<VersionRow>,
    readonly now: Instant,
  ) {}

  get db(): Database {
    return drizzleOn(this.client);
  }

  load(selection: Selection): Promise<Book> {
    return loadBook(this.client, { instituteId: this.instituteId }, selection);
  }

  /** Returns the changes with their receipt numbers. `addWrites` appends writes to the same statement. */
  async store(
    unnumbered: Changes,
    stamp: Stamp = { by: null, at: this.now },
    addWrites?: (writer: RowWriter, changes: Changes) => void,
  ): Promise<Changes> {
    const { client, instituteId } = this;
    const { nextVersion: version, tableVersions, receiptSerials } = await this.lock;
    const changes = numberReceipts(unnumbered, receiptSerials);
    const writer = new RowWriter(new Statement(), instituteId, version);
    // With no change the cursor stays as it is, and phones' next pulls stay empty.
    if (eachTable(changes).length) {
      const token = randomUUID();
      writeChanges(writer, changes, stamp);
      writer.insert(cursors, [{ token, createdAt: this.now }]);
      for (const [table] of eachTable(changes)) tableVersions[table] = version;
      writer.upsert(instituteVersions, [{ cursor: token, tableVersions, receiptSerials }]);
      this.stored.push(changes);
    }
    addWrites?.(writer, changes);
    await writer.statement.run(client, {});

    const tutorIds = tutorsWithNewScope(changes);
    if (tutorIds === null || tutorIds.length)
      await runPrepared(client, MOVE_SCOPES, [instituteId, version, tutorIds]);
    return changes;
  }
}
