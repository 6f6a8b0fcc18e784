import { randomUUID } from 'node:crypto'

import { getDayReview } from '@/repositories/closing.repository'
import { openDatabase } from '@/repositories/database'
import { createItems, listItems } from '@/repositories/item.repository'
import { recordSale } from '@/repositories/sale.repository'
import { createSettings } from '@/repositories/settings.repository'
import { lineOfItem, newItem } from '@/rules/menu'
import { dayKeyOf } from '@/rules/period'
import { MemoryDatabases } from '@/test/stand-ins/memory-databases'
import { TestClock } from '@/test/stand-ins/test-clock'

export const TAX_RATE = 8250

export const anItem = (overrides) => ({
  ...newItem(randomUUID()),
  ...overrides,
})

export const croissant = anItem({
  name: 'Croissant',
  priceCents: 300,
  unitCostCents: 80,
  stockCount: 10,
  lowStockThreshold: 2,
})

export const latte = anItem({ name: 'Latte', priceCents: 450 })

export const aSale = (lines, overrides = {}) => ({
  id: randomUUID(),
  lines,
  taxRate: TAX_RATE,
  method: 'card',
  cashCents: null,
  receiptPhone: null,
  ...overrides,
})

/** A bakery that has been set up, on real SQLite. */
export async function openBakery({
  items = [croissant, latte],
  clock = new TestClock(),
  databases = new MemoryDatabases(),
} = {}) {
  const db = await openDatabase({ databases, clock })
  await createSettings(db, {
    businessName: 'Corner Bakery',
    taxRate: TAX_RATE,
    receiptFooter: 'Thank you!',
  })
  await createItems(db, items)

  return {
    db,
    clock,
    databases,
    /** `sell([[croissant, 2]], { method: 'cash', cashCents: 1000 })` */
    sell: (units, overrides = {}) =>
      recordSale(
        db,
        aSale(
          units.map(([item, qty]) => lineOfItem(item, qty)),
          overrides,
        ),
      ),
    /** A day's report, expected cash, waste and summary. Today by default. */
    day: (day = dayKeyOf(clock.now())) => getDayReview(db, day),
    stockOf: async ({ id }) =>
      (await listItems(db)).find((item) => item.id === id).stockCount,
  }
}
