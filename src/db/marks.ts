import type { Sql } from '../services/sql';
import { first } from './database';

/** Marks are single values that must commit with the rows they describe, such as a cursor. */
export async function readMark<T>(sql: Sql, name: string): Promise<T | null> {
  const row = await first<{ value: string }>(sql, 'SELECT value FROM marks WHERE name = ?', [name]);
  return row && (JSON.parse(row.value) as T);
}

export async function writeMark(sql: Sql, name: string, value: unknown): Promise<void> {
  await sql.run('REPLACE INTO marks (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
