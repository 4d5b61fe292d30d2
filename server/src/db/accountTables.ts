import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true });

/** One row. A restore replaces `epoch`, which tells every phone to read its records afresh. */
export const installation = pgTable('installation', {
  id: integer().primaryKey().default(1),
  epoch: uuid().notNull().defaultRandom(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  locale: text().notNull().default('es'),
  passwordHash: text(),
  emailTrusted: boolean().notNull().default(false),
  linkRedeemed: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  code: text(),
  mailed: boolean().notNull(),
  expiresAt: instant().notNull(),
});

export const deletedAccounts = pgTable('deleted_accounts', {
  emailHash: text().primaryKey(),
  passwordHash: text(),
  deletedAt: instant().notNull(),
});

export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  deletedAt: instant().notNull(),
});

export const throttles = pgTable('throttles', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const professionals = pgTable('professionals', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  tokenHash: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const media = pgTable('media', {
  name: text().primaryKey(),
  professionalId: uuid()
    .notNull()
    .references(() => professionals.id),
  storeKey: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
});

/** Stored bytes that no row owns. Listing them here lets a crash delay their removal but never skip it. */
export const fileTrash = pgTable('file_trash', {
  storeKey: text().primaryKey(),
  dueAt: instant().notNull(),
});
