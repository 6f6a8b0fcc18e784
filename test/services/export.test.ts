import JSZip from 'jszip'
import Papa from 'papaparse'

import { seedSample } from '@/dev/sample/seed-sample'
import { openDatabase } from '@/repositories/database'
import { SHEETS } from '@/repositories/export-sheets'
import { getReport } from '@/repositories/report.repository'
import { spanOfDays } from '@/rules/period'
import { listExportYears, makeExport } from '@/services/export.service'
import { testDevice } from '@/test/stand-ins/test-device'
import { dumpTables } from '@/test/support/atomicity'
import { formula, openBusyBakery } from '@/test/support/busy-bakery'

async function exportOf({ db, device }, year = null) {
  const progress = []
  const onProgress = (share) => progress.push(share)
  const uri = await makeExport(db, { year, onProgress }, device)
  const bytes = Buffer.from(device.databases.disk.get(uri))
  const sheets = {}
  for (const file of Object.values((await JSZip.loadAsync(bytes)).files)) {
    const text = await file.async('string')
    expect(text[0]).toBe('\ufeff')
    const options = { header: true, delimiter: ',', skipEmptyLines: true }
    sheets[file.name.replace('.csv', '')] = Papa.parse(text, options).data
  }
  return { sheets, bytes, progress }
}

const cents = (rows, column) =>
  rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0)

const completed = (rows) => rows.filter((row) => row.Status === 'completed')

test('each year’s files add up to that year’s report, and name only what they hold', async () => {
  const device = testDevice()
  await seedSample(device.databases, 'weeks', device.clock.now())
  const db = await openDatabase(device)

  for (const year of [2026, 2027]) {
    const { sheets, progress } = await exportOf({ db, device }, year)
    const report = await getReport(
      db,
      spanOfDays(`${year}-01-01`, `${year}-12-31`),
    )
    const sales = completed(sheets.sales)

    expect(sales.length).toBeGreaterThan(100)
    expect(report).toMatchObject({
      saleCount: sales.length,
      revenueCents: cents(sales, 'Total'),
      taxCents: cents(sales, 'Tax'),
      netSalesCents: cents(completed(sheets['sale-lines']), 'Amount'),
      byMethod: {
        cash: cents(sales, 'Paid in cash'),
        card: cents(sales, 'Paid by card'),
      },
    })
    const ordersIn = (rows) => rows.flatMap((row) => row['Pre-order'] || [])
    expect(ordersIn(sheets['pre-orders'])).toEqual(
      expect.arrayContaining(ordersIn([...sheets.sales, ...sheets.payments])),
    )
    expect(progress).toEqual([...progress].sort((a, b) => a - b))
    expect(progress.at(-1)).toBeGreaterThan(0.9)
  }
})

test('every kind of record is exported, and nothing of the PIN', async () => {
  const bakery = await openBusyBakery()
  const { sheets, bytes } = await exportOf(bakery)

  const sources = SHEETS.map(
    ({ table, join = '' }) => `${table} ${join}`,
  ).join()
  const tables = Object.keys(await dumpTables(bakery.db))
  expect(tables.filter((table) => !sources.includes(table))).toEqual(['drafts'])
  expect(Object.values(sheets)).not.toContainEqual([])
  expect(cents(sheets.payments, 'Amount')).toBe(
    cents(completed(sheets.sales), 'Total'),
  )

  const { hash, salt } = JSON.parse(
    await bakery.device.secrets.get('crumbtill.pin'),
  )
  expect([bytes.includes(hash), bytes.includes(salt)]).toEqual([false, false])
})

test('text stays text in one cell, and numbers stay numbers', async () => {
  const { sheets } = await exportOf(await openBusyBakery())

  expect(sheets.items).toMatchObject([
    { Item: "'=1+1", Stock: '-2' },
    { Item: 'Cake, 8" round', 'Unit price': '80.00' },
    { Item: 'Crème brûlée' },
  ])
  expect(sheets.sales[0]).toMatchObject({
    Time: '2027-01-05 09:00:00',
    'Tax rate %': '8.25',
    Phone: '(212) 555-0123',
    Note: 'One too many\n-sorry',
  })
  expect(sheets.categories).toEqual([{ Category: "'@home" }])
  expect(sheets['sale-revisions'][1].Reason).toBe("'+1 mistake")
  expect(sheets['purchase-lines'][1].Amount).toBe('-1.50')
})

test('more than a year of sales goes out one calendar year at a time', async () => {
  const bakery = await openBusyBakery()
  const { db, clock, sell } = bakery
  clock.set('2028-01-04T09:00')
  await sell([[formula, 1]])
  expect(await listExportYears(db, clock.now())).toEqual([])

  clock.set('2028-01-06T09:00')
  expect(await listExportYears(db, clock.now())).toEqual([2028, 2027])
  expect((await exportOf(bakery, 2028)).sheets.sales).toMatchObject([
    { Sale: '4' },
  ])
})
