import sqlite from 'node-sqlite3-wasm';
import { expect, test } from 'vitest';
import { sqliteFile } from './sqliteFile';

/** As expo-sqlite: executing resets the statement and takes one step, and finalizing repeats an error. */
async function openOnFake() {
  const db = new sqlite.Database();
  const counts = { prepared: 0, open: 0 };
  async function prepareAsync(text) {
    const statement = db.prepare(text);
    let rows, failure;
    counts.prepared++;
    counts.open++;
    return {
      async executeAsync(params) {
        rows = statement.iterate(params);
        try {
          const first = rows.next();
          const getAllAsync = async () => (first.done ? [] : [first.value, ...rows]);
          return { ...db.get('SELECT changes() AS changes'), getAllAsync };
        } catch (error) {
          failure = error;
          throw error;
        }
      },
      async finalizeAsync() {
        counts.open--;
        statement.finalize();
        if (failure) throw failure;
      },
    };
  }
  const openDatabaseAsync = async () => ({
    prepareAsync,
    execAsync: async (text) => db.exec(text),
  });
  const sql = await sqliteFile({ openDatabaseAsync }, async () => []).open();
  await sql.exec('CREATE TABLE numbers (n PRIMARY KEY); INSERT INTO numbers VALUES (1), (2), (3)');
  return { sql, counts };
}

test('a statement is prepared once, and works again after it has failed', async () => {
  const { sql, counts } = await openOnFake();
  const insert = (n) => sql.run('INSERT INTO numbers VALUES (?)', [n]);
  await insert(4);
  await insert(5);
  expect(counts.prepared).toBe(1);
  await expect(insert(5)).rejects.toThrow('UNIQUE');
  expect(await insert(6)).toEqual({ changes: 1 });
  await expect(sql.all('SELECT * FROM missing')).rejects.toThrow('no such table');
  expect(counts.open).toBe(1);
});

test('overlapping uses of a statement each get their own rows', async () => {
  const { sql, counts } = await openOnFake();
  const above = (n) => sql.all('SELECT n FROM numbers WHERE n > ?', [n]);
  await above(0);
  expect((await Promise.all([0, 1, 2].map(above))).map((rows) => rows.length)).toEqual([3, 2, 1]);
  await expect.poll(() => counts.open).toBe(1);
});

test('kept statements are few, and hold up neither a commit nor a vacuum', async () => {
  const { sql, counts } = await openOnFake();
  for (let n = 0; n < 300; n++) await sql.all(`SELECT ${n} FROM numbers`);
  await sql.exec('BEGIN');
  await sql.run('DELETE FROM numbers RETURNING n');
  await sql.exec('COMMIT; VACUUM');
  expect(counts.open).toBeLessThan(150);
});
