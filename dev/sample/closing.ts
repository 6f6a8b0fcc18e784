import { HOUR, type TradingDay } from '@/dev/sample/calendar'
import { inTurn } from '@/dev/sample/dice'
import type { Sql } from '@/repositories/sql'

const PREP_NOTES = [
  'Feed the starter twice. Laminate an extra batch of croissant dough.',
  '',
  'Thaw the blueberries overnight. Muffins ran low again.',
  'Start the cold brew before leaving.',
  '',
  'Low on pie boxes. Check the back shelf before ordering.',
  'Scoop cookie dough for two days.\nDescale the espresso machine.',
  '',
]

/** The summary that `closeDay` saves, without reading a whole report for it. */
export async function closeBooks(sql: Sql, day: TradingDay) {
  const prepNotes = inTurn(PREP_NOTES, day.daysAgo - 1)
  if (prepNotes) await sql.insert('dayNotes', { day: day.key, prepNotes })

  await sql.run(
    `WITH sold AS (
       SELECT number, totalCents FROM sales
       WHERE status = 'completed' AND createdAt >= ?2 AND createdAt < ?3
     )
     INSERT INTO dailySummaries (day, prepNotes, closedAt, revenueCents,
       saleCount, itemsSold, wasteCostCents, cashExpectedCents)
     SELECT ?1, ?4, ?5, total(totalCents), count(*),
       (SELECT total(qty) FROM sold CROSS JOIN saleLines ON saleNumber = number),
       (SELECT total(costCents) FROM wasteEntries WHERE day = ?1),
       (SELECT total(amountCents) FROM payments
        WHERE method = 'cash' AND paidAt >= ?2 AND paidAt < ?3)
     FROM sold`,
    day.key,
    day.start,
    day.end,
    prepNotes,
    day.sellsUntil + HOUR / 2,
  )
}
