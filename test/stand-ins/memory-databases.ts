import initSqlJs, { type Database } from 'sql.js'

import type {
  DatabaseFiles,
  SqlConnection,
  SqlValue,
} from '@/ports/database.port'

/** Real SQLite, in memory. A database outlives its connections, like a file. */
export class MemoryDatabases implements DatabaseFiles {
  private readonly files = new Map<string, Database>()

  /** Ordinary files, by URI. */
  readonly disk = new Map<string, Uint8Array>()

  /** Called before every statement. A test throws here to make one fail. */
  beforeStatement: (sql: string) => void | Promise<void> = () => {}

  async open(name: string): Promise<SqlConnection> {
    const file = this.files.get(name) ?? (await this.load(name))

    const all = async <Row>(sql: string, params: SqlValue[]) => {
      await this.beforeStatement(sql)
      const statement = file.prepare(sql, params)
      try {
        const rows: Row[] = []
        while (statement.step()) rows.push(statement.getAsObject() as Row)
        return rows
      } finally {
        statement.free()
      }
    }

    return {
      all,
      run: async (sql, params) => void (await all(sql, params)),
      exec: async (script) => {
        await this.beforeStatement(script)
        file.exec(script)
      },
      copyTo: async (target) => {
        await this.load(target, file.export())
        // Exporting reopens the database, which forgets its pragmas.
        file.exec('PRAGMA foreign_keys = ON')
      },
      close: async () => {},
    }
  }

  private async load(name: string, bytes?: Uint8Array) {
    const file = new (await initSqlJs()).Database(bytes?.slice())
    this.files.set(name, file)
    return file
  }

  async toFile(name: string, fileName: string) {
    this.disk.set(fileName, this.files.get(name)?.export() ?? new Uint8Array())
    await this.remove(name)
    return fileName
  }

  async fromFile(uri: string, name: string) {
    await this.load(name, this.disk.get(uri))
  }

  async remove(name: string) {
    this.files.get(name)?.close()
    this.files.delete(name)
  }
}
