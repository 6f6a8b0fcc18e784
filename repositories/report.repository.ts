import type { Database } from '@/repositories/database'
import type { Sql } from '@/repositories/sql'
import { stepsOf } from '@/rules/period'
import { rankItems } from '@/rules/top-items'
import { divideHalfUp } from '@/rules/totals'
import type { PaymentMethod } from '@/types/payment.type'
import type { Period } from '@/types/period.type'
import type { ItemSales, Report, Takings } from '@/types/report.type'
import { sumBy } from '@/utils/sum-by'

const TOP_ITEMS = 10

const COMPLETED_IN_PERIOD = `
  s.status = 'completed' AND s.createdAt >= ? AND s.createdAt < ?`

const TAKINGS = `
  SELECT period.value ->> 'start' AS start, period.value ->> 'end' AS end,
         total(totalCents) AS revenueCents, total(taxCents) AS taxCents,
         count(s.number) AS saleCount
  FROM json_each(?) period
  LEFT JOIN sales s ON s.status = 'completed'
    AND s.createdAt >= period.value ->> 'start'
    AND s.createdAt < period.value ->> 'end'
  GROUP BY period.rowid`

/** The takings of each of several periods, in the same order. */
export const takingsOfEach = (sql: Sql, periods: Period[]) =>
  sql.all<Period & Takings>(TAKINGS, JSON.stringify(periods))

const keptDeposits = (sql: Sql, { start, end }: Period) =>
  sql.one<Pick<Report, 'keptDepositsCents'>>(
    `SELECT total(keptCents) AS keptDepositsCents
     FROM orders WHERE keptAt >= ? AND keptAt < ?`,
    start,
    end,
  )

/** Menu items under today's name, and custom lines by the name typed. */
const salesByItem = (sql: Sql, { start, end }: Period) =>
  sql.all<ItemSales>(
    `SELECT itemId, coalesce(i.name, sold.name) AS name, qty, salesCents
     FROM (
       SELECT l.itemId, l.name, sum(l.qty) AS qty,
              sum(l.qty * l.unitPriceCents) AS salesCents
       FROM sales s JOIN saleLines l ON l.saleNumber = s.number
       WHERE ${COMPLETED_IN_PERIOD}
       GROUP BY coalesce(l.itemId, l.name)
     ) sold LEFT JOIN items i ON i.id = sold.itemId`,
    start,
    end,
  )

async function takingsByMethod(sql: Sql, { start, end }: Period) {
  const rows = await sql.all<{ method: PaymentMethod; cents: number }>(
    `SELECT p.method, sum(p.amountCents) AS cents
     FROM sales s JOIN payments p ON p.saleNumber = s.number
     WHERE ${COMPLETED_IN_PERIOD}
     GROUP BY p.method`,
    start,
    end,
  )
  const byMethod = { cash: 0, card: 0, tap_to_pay: 0, other: 0 }
  for (const { method, cents } of rows) byMethod[method] = cents
  return byMethod
}

export async function readReport(sql: Sql, period: Period): Promise<Report> {
  const { unit, steps } = stepsOf(period)
  const bars = await takingsOfEach(sql, steps)
  const revenueCents = sumBy(bars, (bar) => bar.revenueCents)
  const taxCents = sumBy(bars, (bar) => bar.taxCents)
  const saleCount = sumBy(bars, (bar) => bar.saleCount)
  const items = await salesByItem(sql, period)
  return {
    revenueCents,
    taxCents,
    netSalesCents: revenueCents - taxCents,
    saleCount,
    averageSaleCents: saleCount ? divideHalfUp(revenueCents, saleCount) : 0,
    itemsSold: sumBy(items, (item) => item.qty),
    byMethod: await takingsByMethod(sql, period),
    topItems: rankItems(items).slice(0, TOP_ITEMS),
    chart: { unit, bars },
    ...(await keptDeposits(sql, period)),
  }
}

export const getReport = (db: Database, period: Period) =>
  db.read((sql) => readReport(sql, period))
