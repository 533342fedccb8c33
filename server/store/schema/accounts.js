import { boolean, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.js';

// An erased user keeps a row without email or password, because shared records still carry its id.
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  isDisabled: boolean().notNull(),
  createdAt: isoTimestamp().notNull(),
});

/** Defines a column that holds a user's id. */
export function defineUserReference() {
  return uuid()
    .notNull()
    .references(() => users.id);
}

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    kind: text().notNull(),
    userId: defineUserReference(),
    sessionId: uuid().notNull(),
    generation: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('tokens_user_index').on(table.userId),
    index('tokens_session_index').on(table.sessionId),
    index('tokens_expiry_index').on(table.expiresAt),
  ],
);

export const loginFailures = pgTable(
  'login_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    address: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('login_failures_email_index').on(table.email),
    index('login_failures_address_index').on(table.address),
  ],
);

export const deletionRequests = pgTable('deletion_requests', {
  id: uuid().primaryKey(),
  userId: defineUserReference(),
  requestedAt: isoTimestamp().notNull(),
  status: text().notNull(),
});

// The first result of each queue item. Keyed by user, so that nobody can read or preempt another user's result.
export const itemResults = pgTable(
  'item_results',
  {
    userId: uuid().notNull(),
    itemId: text().notNull(),
    result: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] })],
);
