import pg from 'pg';
import { waitUntil } from '../../../dev/testing/waitUntil.js';

const SELECT_BLOCKED_BACKEND =
  'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

/**
 * Makes the push of one item wait after it has written its records and before it commits, by holding an uncommitted
 * row under the key of that item's result.
 *
 * @returns {Promise<{waitForPush: Function, release: Function}>} `waitForPush` resolves to the PostgreSQL process id
 *   of the waiting push
 */
export async function suspendPush(databaseUrl, { userId, itemId }) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('begin');
  await client.query("insert into item_results (user_id, item_id, result) values ($1, $2, '{}')", [userId, itemId]);

  return {
    waitForPush: () => waitUntil(async () => (await client.query(SELECT_BLOCKED_BACKEND)).rows[0]?.pid),
    release: () => client.end(),
  };
}
