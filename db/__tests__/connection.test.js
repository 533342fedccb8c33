import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { applyMigrations, MIGRATIONS } from '../migrations.js';
import { openSeededStore, openStore } from './support/testStore.js';

it('keeps a typed answer in its file across a restart', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sedgeline-db-'));
  const filePath = path.join(directory, 'user.db');
  const { database, store, sheet } = await openSeededStore(filePath);
  await store.updateRecord('datasheet', sheet.id, { 'answers.remarks': 'Half a sente' });
  await database.close();

  const restarted = await openStore(filePath);
  const { answers } = await restarted.store.getRecord('datasheet', sheet.id);
  await restarted.database.close();
  await rm(directory, { recursive: true });

  expect(answers).toEqual({ remarks: 'Half a sente' });
});

it('rolls back a migration that fails halfway, and keeps those before it', async () => {
  const { database } = await openStore();
  const migrations = [...MIGRATIONS, 'CREATE TABLE first (id)', 'CREATE TABLE second (id); NOT SQL'];

  await expect(applyMigrations(database, migrations)).rejects.toThrow('syntax error');

  const tables = await database.read((sql) =>
    sql.getAll(`SELECT name FROM sqlite_master WHERE name IN ('first', 'second')`),
  );
  expect(tables).toEqual([{ name: 'first' }]);
});

it('stores neither the record nor its queue item when one of them fails', async () => {
  const { database, store, sheet } = await openSeededStore();
  const workBefore = await store.getUnsyncedWork();
  await database.write((sql) =>
    sql.execute(`CREATE TRIGGER fail BEFORE UPDATE ON records BEGIN SELECT raise(ABORT, 'disk is full'); END`),
  );

  await expect(store.updateRecord('datasheet', sheet.id, { 'answers.slope': 2 })).rejects.toThrow('disk is full');

  expect(await store.getUnsyncedWork()).toEqual(workBefore);
});

it('reports the cause when SQLite has already rolled the transaction back', async () => {
  const { database, store } = await openStore();
  await database.read((sql) => sql.execute('PRAGMA max_page_count = 1'));

  await expect(store.setLocalValue('draft', 'x'.repeat(100_000))).rejects.toThrow('database or disk is full');
});

it('keeps a write that arrives while another transaction is failing', async () => {
  const { store } = await openStore();

  await Promise.allSettled([
    store.runTransaction(async (transaction) => {
      await transaction.setLocalValue('first', 1);
      throw new Error('failed');
    }),
    store.setLocalValue('second', 2),
  ]);

  expect([await store.getLocalValue('first'), await store.getLocalValue('second')]).toEqual([null, 2]);
});

it('rolls back the writes that are still waiting when a transaction fails', async () => {
  const { store } = await openStore();

  const transaction = store.runTransaction(({ createRecord, setLocalValue }) =>
    Promise.all([createRecord('project', {}), setLocalValue('first', 1), setLocalValue('last', 2)]),
  );

  await expect(transaction).rejects.toThrow('project.name');
  expect(await store.getLocalValue('last')).toBeNull();
});

it('keeps both of two concurrent edits inside one transaction', async () => {
  const { store, sheet } = await openSeededStore();

  await store.runTransaction(({ updateRecord }) =>
    Promise.all([
      updateRecord('datasheet', sheet.id, { 'answers.slope': 2 }),
      updateRecord('datasheet', sheet.id, { 'answers.landform': 'Swale' }),
    ]),
  );

  expect((await store.getRecord('datasheet', sheet.id)).answers).toEqual({ slope: 2, landform: 'Swale' });
});
