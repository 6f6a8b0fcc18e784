import { DATABASE_NAME, openDatabase } from '@/repositories/database'
import { MemoryDatabases } from '@/test/stand-ins/memory-databases'
import { TestClock } from '@/test/stand-ins/test-clock'
import { dumpTables } from '@/test/support/atomicity'
import { croissant, openBakery } from '@/test/support/bakery'

test('a failed migration leaves the database as it was, and a retry works', async () => {
  const device = { databases: new MemoryDatabases(), clock: new TestClock() }
  device.databases.beforeStatement = (sql) => {
    if (sql.includes('user_version =')) throw new Error('disk full')
  }
  await expect(openDatabase(device)).rejects.toThrow('disk full')

  const file = await device.databases.open(DATABASE_NAME)
  expect(await file.all('SELECT * FROM sqlite_schema', [])).toEqual([])

  device.databases.beforeStatement = () => {}
  expect(await dumpTables(await openDatabase(device))).toHaveProperty('sales')
})

test('opening again changes nothing', async () => {
  const bakery = await openBakery()
  await bakery.sell([[croissant, 1]])
  const before = await dumpTables(bakery.db)
  expect(await dumpTables(await openDatabase(bakery))).toEqual(before)
})

test('data from a newer version is refused', async () => {
  const bakery = await openBakery()
  await bakery.db.write((tx) => tx.exec('PRAGMA user_version = 999'))
  await expect(openDatabase(bakery)).rejects.toThrow('newer version')
})

test('foreign keys are enforced', async () => {
  const { sell } = await openBakery({ items: [] })
  await expect(sell([[croissant, 1]])).rejects.toThrow('FOREIGN KEY')
})
