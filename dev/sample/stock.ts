import { HOUR, type TradingDay } from '@/dev/sample/calendar'
import { roll } from '@/dev/sample/dice'
import { sampleIdSql } from '@/dev/sample/ids'
import type { Sql } from '@/repositories/sql'

const WASTE_ODDS = 15
const MOST_WASTED = 3

/**
 * The morning's count. It makes up for yesterday's waste and for all that the
 * planned visits will buy, so that selling ends on the menu's own counts.
 */
export function countMorningBake(sql: Sql, day: TradingDay) {
  const countedAt = Math.max(day.start, day.opensAt - HOUR / 2)
  const baked = `(
    SELECT item, sum(qty) AS qty FROM (
      SELECT item, qty FROM baskets
      UNION ALL
      SELECT items.rowid, qty FROM wasteEntries JOIN items ON items.id = itemId
      WHERE day = date('${day.key}', '-1 day')
    ) GROUP BY item)`

  return sql.exec(`
    INSERT INTO stockMovements (itemId, movedAt, delta, stockAfter, reason)
    SELECT id, ${countedAt}, qty, stockCount + qty, 'count'
    FROM ${baked} JOIN items ON items.rowid = item
    WHERE stockCount IS NOT NULL;

    UPDATE items SET stockCount = stockCount + qty FROM ${baked}
    WHERE items.rowid = item AND stockCount IS NOT NULL;`)
}

/** After closing, a few of the tracked items lose a unit or three. */
export function logEveningWaste(sql: Sql, day: TradingDay) {
  const loggedAt = day.sellsUntil + HOUR / 4
  const entry = `${day.serial} * 1000 + rowid`

  return sql.exec(`
    INSERT INTO wasteEntries (id, day, itemId, name, qty, costCents, stockTaken)
    SELECT entryId, '${day.key}', id, name, qty, qty * unitCostCents, qty
    FROM (
      SELECT *, ${sampleIdSql('waste', entry)} AS entryId,
             1 + ${roll('waste', entry, WASTE_ODDS)} AS qty
      FROM items
    )
    WHERE qty <= min(${MOST_WASTED}, stockCount);

    UPDATE items SET stockCount = stockCount - qty FROM wasteEntries
    WHERE day = '${day.key}' AND itemId = items.id;

    INSERT INTO stockMovements (itemId, movedAt, delta, stockAfter, reason)
    SELECT itemId, ${loggedAt}, -qty, stockCount, 'waste'
    FROM wasteEntries JOIN items ON items.id = itemId
    WHERE day = '${day.key}';`)
}
