import { randomBytes } from 'node:crypto';
import { URL } from 'node:url';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/**
 * Creates a database on the PostgreSQL server at TEST_DATABASE_URL.
 *
 * @param {string} [templateName] - a database to copy, which has no open connection; the new one is empty by default
 * @returns {Promise<{databaseName: string, databaseUrl: string, dropDatabase: () => Promise<void>}>}
 */
export async function createTestDatabase(templateName = 'template0') {
  const databaseName = `sedgeline_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(TEST_DATABASE_URL, `create database ${databaseName} template ${templateName} encoding 'UTF8'`);

  const url = new URL(TEST_DATABASE_URL);
  url.pathname = databaseName;
  return {
    databaseName,
    databaseUrl: url.href,
    dropDatabase: () => queryDatabase(TEST_DATABASE_URL, `drop database if exists ${databaseName} with (force)`),
  };
}

/**
 * Runs one statement on its own connection.
 *
 * @param {string} databaseUrl
 * @param {string} statement - SQL
 * @returns {Promise<object[]>} the rows
 */
export async function queryDatabase(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch (error) {
    const { host } = new URL(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${error.code}). Start it or set TEST_DATABASE_URL.`);
  }
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}
