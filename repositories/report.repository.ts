import type { Database } from '@/repositories/database'
import type { Sql } from '@/repositories/sql'
import { stepsOf } from '@/rules/period'
import { reportOf } from '@/rules/report'
import type { Period } from '@/types/period.type'
import type {
  ItemSales,
  Report,
  ReportPart,
  Takings,
} from '@/types/report.type'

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

const paymentsByMethod = (sql: Sql, { start, end }: Period) =>
  sql.all<ReportPart['payments'][number]>(
    `SELECT p.method, sum(p.amountCents) AS amountCents
     FROM sales s JOIN payments p ON p.saleNumber = s.number
     WHERE ${COMPLETED_IN_PERIOD}
     GROUP BY p.method`,
    start,
    end,
  )

const readPart = async (
  sql: Sql,
  period: Period,
  steps: Period[],
): Promise<ReportPart> => ({
  bars: await takingsOfEach(sql, steps),
  items: await salesByItem(sql, period),
  payments: await paymentsByMethod(sql, period),
  ...(await keptDeposits(sql, period)),
})

export async function readReport(sql: Sql, period: Period) {
  const { unit, steps } = stepsOf(period)
  return reportOf(unit, [await readPart(sql, period, steps)])
}

/** A long period is read a step at a time, so that a sale never waits for all of it. */
export async function getReport(db: Database, period: Period) {
  const { unit, steps } = stepsOf(period)
  if (unit === 'hour' || unit === 'day') {
    return db.read((sql) => readReport(sql, period))
  }
  const parts: ReportPart[] = []
  for (const step of steps) {
    parts.push(await db.read((sql) => readPart(sql, step, [step])))
  }
  return reportOf(unit, parts)
}
