import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().notNull(),
    subject: text().notNull(),
    email: text().notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [unique('users_identity').on(t.provider, t.subject)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    /** SHA-256 of the token, so that a copy of the database signs nobody in. */
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (t) => [index('session_tokens_user_id_index').on(t.userId)],
);

/** Hashes of tokens revoked by deleting an institute or account, as distinct from tokens lost in a restore. */
export const revokedTokens = pgTable('revoked_tokens', { hash: text().primaryKey() });
