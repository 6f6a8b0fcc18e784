import type { Database } from '@/repositories/database'
import type { Sql } from '@/repositories/sql'
import { dayKeyOf } from '@/rules/period'
import type { Cell, Sheet } from '@/types/export.type'
import type { Period } from '@/types/period.type'

const RECORDS_A_PAGE = 2_000

/** Reads a sheet's rows a page at a time, telling what share has been read. */
export async function readSheet(
  sql: Sql,
  { table, where = 'TRUE', join = '', columns }: Sheet,
  { start, end }: Period,
  onPage: (rows: Cell[][], shareRead: number) => void,
) {
  // Selecting ?4 makes every sheet take the same four parameters.
  const ids = await sql.json<number[]>(
    `SELECT json_group_array(rowid) AS json, ?4 FROM ${table} WHERE ${where}`,
    start,
    end,
    dayKeyOf(start),
    dayKeyOf(end),
  )
  const cells = columns.map(([, expression]) => expression).join()
  for (let read = 0; read < ids.length; read += RECORDS_A_PAGE) {
    const rows = await sql.json<Cell[][]>(
      `SELECT json_group_array(json_array(${cells})) AS json
       FROM ${table} ${join}
       WHERE ${table}.rowid IN (SELECT value FROM json_each(?))`,
      JSON.stringify(ids.slice(read, read + RECORDS_A_PAGE)),
    )
    onPage(rows, read / ids.length)
  }
}

/** When the first sale was made, and the outermost dates of the other records. */
export const getRecordDates = (db: Database) =>
  db.read((sql) =>
    sql.json<{ sale: number | null; others: (number | string | null)[] }>(
      `SELECT json_object(
         'sale', (SELECT min(createdAt) FROM sales),
         'others', json_array(
           (SELECT min(createdAt) FROM orders),
           (SELECT min(movedAt) FROM stockMovements),
           (SELECT min(purchasedOn) FROM purchases),
           (SELECT max(purchasedOn) FROM purchases),
           (SELECT min(day) FROM wasteEntries),
           (SELECT min(day) FROM dayNotes),
           (SELECT min(day) FROM dailySummaries))
       ) AS json`,
    ),
  )
