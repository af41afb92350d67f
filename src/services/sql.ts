export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Runs a script of statements without parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: readonly SqlValue[]): Promise<{ changes: number }>;
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** The app's one SQLite file. */
export interface DatabaseFile {
  open(): Promise<Sql>;
  /** The URIs of the file and its journal as they lie, for rescuing one that won't open. */
  rawFiles(): Promise<string[]>;
}
