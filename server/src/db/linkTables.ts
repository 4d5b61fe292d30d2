import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, professionals, users } from './accountTables';

export const careLinks = pgTable(
  'care_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.id),
    patientId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: ['invited', 'active', 'ended'] }).notNull(),
    rev: integer().notNull().default(0),
    /** Minutes east of UTC in the patient's latest write. Until then, the last place where a day ends. */
    utcOffset: integer().notNull().default(-720),
    mediaKey: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.professionalId),
    index().on(table.patientId),
    uniqueIndex('one_active_care_link')
      .on(table.patientId)
      .where(sql`state = 'active'`),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    code: text().primaryKey(),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.id),
    careLinkId: uuid()
      .unique()
      .references(() => careLinks.id, { onDelete: 'set null' }),
    patientEmail: text(),
    status: text({ enum: ['pending', 'accepted', 'revoked'] }).notNull(),
    expiresAt: instant().notNull(),
    acceptedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.professionalId)],
);
