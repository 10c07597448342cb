import type { Module } from '@carryfolio/contract/modules';
import type { Company } from '@carryfolio/contract/phoneApi';
import { isNull } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PartManifest } from '../snapshot/buildSnapshot';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const timestamptz = () => timestamp({ withTimezone: true });
const CASCADE = { onDelete: 'cascade' } as const;

export const installations = pgTable('installations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().unique(),
  /** SHA-256 of the key, or null once the key is revoked. */
  keyHash: text().unique('installations_key_hash_unique'),
  keyIssuedAt: timestamptz().notNull(),
});

export const users = pgTable('users', {
  authUid: uuid().primaryKey().defaultRandom(),
  installationId: uuid()
    .notNull()
    .references(() => installations.id, CASCADE),
  /** The output of `normalizeUserId`. */
  userId: text().notNull().unique('users_user_id_unique'),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
});

export const permissions = pgTable(
  'permissions',
  {
    authUid: uuid()
      .notNull()
      .references(() => users.authUid, CASCADE),
    /** Not a foreign key: a user may be pushed before the company. */
    companyId: text().notNull(),
    modules: text().array().$type<Module[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.authUid, table.companyId] })],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    authUid: uuid()
      .notNull()
      .references(() => users.authUid, CASCADE),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.authUid)],
);

export const signInCounters = pgTable('sign_in_counters', {
  /** SHA-256 of a user ID or a client address. */
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** Orders the pushes and deletions of one company by their arrival. */
export const companyWrites = pgTable(
  'company_writes',
  {
    installationId: uuid()
      .notNull()
      .references(() => installations.id, CASCADE),
    companyId: text().notNull(),
    lastReceivedSequence: integer().notNull().default(1),
    lastAppliedSequence: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.installationId, table.companyId] })],
);

export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid().primaryKey(),
    installationId: uuid()
      .notNull()
      .references(() => installations.id, CASCADE),
    companyId: text().notNull(),
    company: jsonb().$type<Omit<Company, 'id'>>().notNull(),
    formatVersion: integer().notNull(),
    contentHash: text().notNull(),
    manifest: jsonb().$type<PartManifest>().notNull(),
    pushedAt: timestamptz().notNull().defaultNow(),
    /** Null for the current snapshot. A replaced one stays until running downloads finish. */
    replacedAt: timestamptz(),
  },
  (table) => [
    uniqueIndex('snapshots_current_index')
      .on(table.installationId, table.companyId)
      .where(isNull(table.replacedAt)),
  ],
);

export const snapshotChunks = pgTable(
  'snapshot_chunks',
  {
    snapshotId: uuid()
      .notNull()
      .references(() => snapshots.id, CASCADE),
    chunkIndex: integer().notNull(),
    deflated: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.snapshotId, table.chunkIndex] })],
);
