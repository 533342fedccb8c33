import { customType } from 'drizzle-orm/pg-core';

/** A timestamp column that reads and writes ISO strings in UTC, with the API's millisecond precision. */
export const isoTimestamp = customType({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
