export type SqlValue = string | number | Uint8Array | null

/** One open SQLite database. Parameters are bound by position. */
export interface SqlConnection {
  exec(script: string): Promise<void>
  run(sql: string, params: SqlValue[]): Promise<void>
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>
  /** Copies it, by SQLite's own backup call, to the database of that name. */
  copyTo(name: string): Promise<void>
  close(): Promise<void>
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlConnection>
  /** Deletes a closed database, if there is one, with its side files. */
  remove(name: string): Promise<void>
  /** Turns a closed database into a file to share, and gives its URI. */
  toFile(name: string, fileName: string): Promise<string>
  fromFile(uri: string, name: string): Promise<void>
}
