import type { SqlConnection } from '@/ports/database.port'
import type { Device } from '@/ports/device.port'
import { migrate } from '@/repositories/migrations'
import { createSql, type Sql } from '@/repositories/sql'

export const DATABASE_NAME = 'crumbtill.db'

// FULL, because WAL with NORMAL can lose a committed sale on power loss.
const CONNECTION_SETUP = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
`

export interface Transaction extends Sql {
  /** The one time that stamps everything the transaction writes. */
  now: number
}

/**
 * One connection behind one queue. A query issued beside an open transaction
 * would join it and be undone with it, so each job waits for the one before.
 */
export interface Database {
  read<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>
  /** Commits all that the job wrote, or none of it. */
  write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result>
  /** Copies the database, between jobs, to another of that name. */
  copyTo(name: string): Promise<void>
  close(): Promise<void>
}

function createDatabase(
  connection: SqlConnection,
  clock: Device['clock'],
): Database {
  const sql = createSql(connection)
  let last: Promise<unknown> = Promise.resolve()

  function enqueue<Result>(job: () => Promise<Result>) {
    const result = last.then(job, job)
    last = result
    return result
  }

  async function transact<Result>(job: (tx: Transaction) => Promise<Result>) {
    try {
      await sql.exec('BEGIN IMMEDIATE')
      const result = await job({ ...sql, now: clock.now() })
      await sql.exec('COMMIT')
      return result
    } catch (error) {
      // SQLite may have rolled back already, and the first error says why.
      await Promise.allSettled([sql.exec('ROLLBACK')])
      throw error
    }
  }

  return {
    read: (job) => enqueue(() => job(sql)),
    write: (job) => enqueue(() => transact(job)),
    copyTo: (name) => enqueue(() => connection.copyTo(name)),
    close: () => enqueue(() => connection.close()),
  }
}

/** Opens a database and brings its schema up to date. */
export async function openDatabase(
  { databases, clock }: Pick<Device, 'databases' | 'clock'>,
  name = DATABASE_NAME,
) {
  const connection = await databases.open(name)
  const db = createDatabase(connection, clock)
  try {
    await connection.exec(CONNECTION_SETUP)
    await db.write(migrate)
    return db
  } catch (error) {
    await db.close()
    throw error
  }
}
