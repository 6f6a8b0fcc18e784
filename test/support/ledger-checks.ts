import { dumpTables } from '@/test/support/atomicity'
import { centsOf, sum, taxOf, totalOf } from '@/test/support/ledger-model'

const where = (rows, column, value) =>
  rows.filter((row) => row[column] === value)

const amountOf = (payments) => sum(payments, (paid) => paid.amountCents)

const byMethod = (entries, add) =>
  Object.fromEntries(
    ['cash', 'card', 'tap_to_pay', 'other'].map((method) => [
      method,
      add(where(entries, 'method', method)),
    ]),
  )

const heldFor = ({ method, paid, order }) => [
  { method, cents: centsOf(paid) },
  ...order.deposits,
]

function expectStock(ledger, { items, stockMovements }) {
  for (const { id, stockCount } of items) {
    const moved = sum(where(stockMovements, 'itemId', id), (row) => row.delta)
    expect(stockCount).toBe(ledger.stock.get(id))
    expect(moved).toBe(stockCount ?? 0)
  }
}

function expectSales(ledger, { sales, payments }) {
  expect(
    sales.map(({ number, status, method, totalCents }) => ({
      number,
      status,
      method,
      totalCents,
      shares: byMethod(where(payments, 'saleNumber', number), amountOf),
    })),
  ).toEqual(
    ledger.sales.map((sale, index) => ({
      number: index + 1,
      status: sale.voided ? 'voided' : 'completed',
      method: sale.method,
      totalCents: totalOf(sale),
      shares: byMethod(heldFor(sale), centsOf),
    })),
  )
}

function expectPaymentsToAddUp({ sales, orders, payments }) {
  for (const sale of sales) {
    const paid = where(payments, 'saleNumber', sale.number)
    const kept = where(orders, 'number', sale.orderNumber)[0]?.keptCents ?? 0
    const shares = Object.values(byMethod(paid, amountOf))
    expect(amountOf(paid)).toBe(
      sale.status === 'voided' ? kept : sale.totalCents,
    )
    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0)
  }
}

function expectOrders(ledger, { orders, payments }) {
  expect(
    orders.map(({ number, status }) => ({
      number,
      status,
      held: byMethod(where(payments, 'orderNumber', number), amountOf),
    })),
  ).toEqual(
    ledger.orders.map(({ status, deposits }, index) => ({
      number: index + 1,
      status,
      held: byMethod(deposits, centsOf),
    })),
  )
}

function expectDay(ledger, day, { report, cash, waste }) {
  const sales = where(ledger.sales, 'day', day).filter((sale) => !sale.voided)
  const kept = where(ledger.orders, 'keptOn', day)
  const drawer = [
    ...where(ledger.depositFlows, 'method', 'cash'),
    ...where(ledger.sales, 'method', 'cash').flatMap((sale) => sale.paid),
  ]

  expect({
    ...report,
    breakdownCents: sum(Object.values(report.byMethod), Number),
    cashCents: cash.totalCents,
    wasteCents: sum(waste, (entry) => entry.costCents),
  }).toMatchObject({
    revenueCents: sum(sales, totalOf),
    breakdownCents: sum(sales, totalOf),
    taxCents: sum(sales, taxOf),
    saleCount: sales.length,
    itemsSold: sum(sales, ({ lines }) => sum(lines, (line) => line.qty)),
    byMethod: byMethod(sales.flatMap(heldFor), centsOf),
    keptDepositsCents: centsOf(kept.flatMap((order) => order.deposits)),
    cashCents: centsOf(where(drawer, 'day', day)),
    wasteCents: centsOf(where(ledger.waste, 'day', day)),
  })
}

/** Holds the stored rows, and every day's figures, against the ledger. */
export async function expectBooksToAgree({ ledger, till }) {
  const tables = await dumpTables(till.db)
  expectStock(ledger, tables)
  expectSales(ledger, tables)
  expectPaymentsToAddUp(tables)
  expectOrders(ledger, tables)
  for (const day of ledger.days) expectDay(ledger, day, await till.day(day))
}
