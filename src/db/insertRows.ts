import { inBatches } from '../lists/inBatches';
import type { Sql, SqlValue } from '../services/sql';

const ROWS_AT_ONCE = 200;

/**
 * Inserts many rows with few statements, since each one is a trip to another thread. `statement`
 * is given the `VALUES` clause.
 */
export async function insertRows(
  sql: Sql,
  rows: readonly (readonly SqlValue[])[],
  statement: (values: string) => string,
): Promise<void> {
  for (const some of inBatches(rows, ROWS_AT_ONCE)) {
    const slots = `(${some[0]!.map(() => '?').join()})`;
    await sql.run(statement(`VALUES ${some.map(() => slots).join()}`), some.flat());
  }
}
