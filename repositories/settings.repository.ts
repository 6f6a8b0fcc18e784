import type { Database } from '@/repositories/database'
import type { Sql, Stored } from '@/repositories/sql'
import type { Settings } from '@/types/settings.type'

/** Null until first run is finished. */
export const getSettings = (db: Database) =>
  db.read(async (sql): Promise<Settings | null> => {
    const row = await sql.first<Stored<Settings>>(
      `SELECT businessName, taxRate, receiptFooter, lastUnlockAt, lastBackupAt,
              customerMode
       FROM settings`,
    )
    return row && { ...row, customerMode: row.customerMode === 1 }
  })

export const currentTaxRate = async (sql: Sql) =>
  (await sql.one<Settings>('SELECT taxRate FROM settings')).taxRate

export const createSettings = (
  db: Database,
  settings: Pick<Settings, 'businessName' | 'taxRate' | 'receiptFooter'>,
) => db.write((tx) => tx.insert('settings', { id: 1, ...settings }))

export const updateSettings = (db: Database, changes: Partial<Settings>) =>
  db.write((tx) => tx.update('settings', { id: 1 }, changes))
