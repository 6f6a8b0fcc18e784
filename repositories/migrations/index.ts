import { backOfficeTables } from '@/repositories/migrations/v1/back-office'
import { menuTables } from '@/repositories/migrations/v1/menu'
import { orderTables } from '@/repositories/migrations/v1/orders'
import { saleTables } from '@/repositories/migrations/v1/sales'
import { settingsTables } from '@/repositories/migrations/v1/settings'
import type { Sql } from '@/repositories/sql'
import { Refusal } from '@/rules/refusal'

/** The scripts of each schema version. A released version never changes. */
const MIGRATIONS = [
  [settingsTables, menuTables, orderTables, saleTables, backOfficeTables],
]

export const SCHEMA_VERSION = MIGRATIONS.length

/** Run inside a transaction, so that a failure leaves the data as it was. */
export async function migrate(sql: Sql) {
  const { user_version: version } = await sql.one<{ user_version: number }>(
    'PRAGMA user_version',
  )
  if (version > SCHEMA_VERSION) throw new Refusal('dataTooNew')
  if (version === SCHEMA_VERSION) return
  await sql.exec(MIGRATIONS.slice(version).flat().join('\n'))
  await sql.exec(`PRAGMA user_version = ${SCHEMA_VERSION}`)
}
