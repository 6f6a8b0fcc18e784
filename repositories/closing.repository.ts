import type { Database } from '@/repositories/database'
import { ordersCompletedWithoutSale } from '@/repositories/order-list.repository'
import { pageByOffset } from '@/repositories/paging'
import { expectedCash } from '@/repositories/payment.repository'
import { readReport } from '@/repositories/report.repository'
import type { Sql } from '@/repositories/sql'
import { figuresOf } from '@/rules/closing'
import { periodOf } from '@/rules/period'
import type { DailySummary, DayReview, WasteEntry } from '@/types/closing.type'
import type { DayKey } from '@/types/period.type'

async function readDay(sql: Sql, day: DayKey): Promise<DayReview> {
  const period = periodOf('day', day)
  const notes = await sql.first<Pick<DayReview, 'prepNotes'>>(
    'SELECT prepNotes FROM dayNotes WHERE day = ?',
    day,
  )
  return {
    day,
    report: await readReport(sql, period),
    cash: await expectedCash(sql, period),
    ordersWithoutSale: await ordersCompletedWithoutSale(sql, period),
    prepNotes: notes?.prepNotes ?? '',
    waste: await sql.all<WasteEntry>(
      'SELECT * FROM wasteEntries WHERE day = ? ORDER BY rowid',
      day,
    ),
    summary: await sql.first<DailySummary>(
      'SELECT * FROM dailySummaries WHERE day = ?',
      day,
    ),
  }
}

export const getDayReview = (db: Database, day: DayKey) =>
  db.read((sql) => readDay(sql, day))

export const savePrepNotes = (
  db: Database,
  { day, prepNotes }: Pick<DailySummary, 'day' | 'prepNotes'>,
) =>
  db.write((tx) =>
    tx.run('REPLACE INTO dayNotes VALUES (?, ?)', day, prepNotes),
  )

/** Saves the day as it stands, in place of any earlier summary of it. */
export const closeDay = (db: Database, day: DayKey) =>
  db.write(async (tx) => {
    const review = await readDay(tx, day)
    await tx.run('DELETE FROM dailySummaries WHERE day = ?', day)
    await tx.insert('dailySummaries', {
      day,
      ...figuresOf(review),
      prepNotes: review.prepNotes,
      closedAt: tx.now,
    })
  })

export const listSummaries = (db: Database, offset: number | null) =>
  db.read((sql) =>
    pageByOffset(offset, (limit) =>
      sql.all<DailySummary>(
        `SELECT * FROM dailySummaries ORDER BY day DESC ${limit}`,
      ),
    ),
  )
