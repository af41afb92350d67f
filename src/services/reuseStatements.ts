import type { Sql, SqlValue } from './sql';

const KEPT_STATEMENTS = 128;

/** Each call steps the statement to its end, so that it holds no lock afterwards. */
export interface Statement {
  run(params: SqlValue[]): Promise<{ changes: number }>;
  all(params: SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

/** Keeps the latest statements prepared. On a phone that saves each use two trips to another thread. */
export function reuseStatements(prepare: (text: string) => Statement): Omit<Sql, 'exec'> {
  const idle = new Map<string, Statement>();

  // SQLite repeats a statement's last error when it is finalized.
  const discard = (statement?: Statement) => statement?.finalize().catch(() => undefined);

  function take(text: string) {
    const statement = idle.get(text);
    idle.delete(text);
    return statement;
  }

  async function withStatement<T>(text: string, work: (statement: Statement) => Promise<T>) {
    // Out of the map while it runs, so that an overlapping call gets one of its own.
    const statement = take(text) ?? prepare(text);
    try {
      const result = await work(statement);
      void discard(take(text));
      idle.set(text, statement);
      if (idle.size > KEPT_STATEMENTS) void discard(take(idle.keys().next().value!));
      return result;
    } catch (error) {
      await discard(statement);
      throw error;
    }
  }

  return {
    run: (text, params = []) => withStatement(text, (statement) => statement.run([...params])),
    all: <Row>(text: string, params: readonly SqlValue[] = []) =>
      withStatement(text, (statement) => statement.all([...params]) as Promise<Row[]>),
  };
}
