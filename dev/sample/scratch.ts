import { SETTINGS } from '@/dev/sample/bakery'
import type { Sql } from '@/repositories/sql'

const CACHE_KIB = 65_536

// `item` is a rowid of `items`, which joins much faster than its UUID.
const TABLES = {
  popularity: '(itemId TEXT PRIMARY KEY, slots INTEGER)',
  shelf: '(slot INTEGER PRIMARY KEY, item INTEGER)',
  visits: `(visit INTEGER PRIMARY KEY, paidAt INTEGER, method TEXT,
            billCents INTEGER, lineCount INTEGER, saleNumber INTEGER)`,
  baskets: `(visit INTEGER, item INTEGER, position INTEGER, qty INTEGER,
             PRIMARY KEY (visit, item)) WITHOUT ROWID`,
  customers: '(customerName TEXT, customerKey TEXT, phone TEXT)',
  bookings: `(booking INTEGER PRIMARY KEY, sale INTEGER, cancelled INTEGER,
              depositCents INTEGER)`,
  // Hides the real table, as orders need a tax rate while that is still empty.
  settings: `AS SELECT ${SETTINGS.taxRate} AS taxRate`,
}

/** Runs a job with the temporary tables and the large cache of seeding. */
export async function withScratch(sql: Sql, job: () => Promise<void>) {
  const usual = await sql.one<{ cache_size: number }>('PRAGMA cache_size')
  await sql.exec(`PRAGMA cache_size = -${CACHE_KIB}`)
  for (const [name, definition] of Object.entries(TABLES)) {
    await sql.exec(`CREATE TEMP TABLE ${name} ${definition}`)
  }

  await job()

  for (const name of Object.keys(TABLES)) {
    await sql.exec(`DROP TABLE temp.${name}`)
  }
  await sql.exec(`PRAGMA cache_size = ${usual.cache_size}`)
}
