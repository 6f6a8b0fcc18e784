import type { TradingDay } from '@/dev/sample/calendar'
import { pick, roll } from '@/dev/sample/dice'
import type { Sql } from '@/repositories/sql'

const MOST_VISITS_A_DAY = 1000

/**
 * The share of the opening hours gone by once a share of the day's customers
 * is `served`. It rises slowest, which is the rush, two hours after opening.
 */
const HOURS_GONE = 'served * (0.9 + served * (1.6 * served - 1.5))'

const METHOD = pick('method', 'visit', [
  ['card', 44],
  ['cash', 28],
  ['tap_to_pay', 25],
  ['other', 3],
])

/** Cash is handed over in multiples of this. */
const BILL_CENTS = pick('bill', 'visit', [
  [500, 30],
  [2000, 25],
  [1000, 20],
  [100, 15],
  [1, 10],
])

const LINE_COUNT = pick('lineCount', 'visit', [
  [2, 40],
  [1, 37],
  [3, 17],
  [4, 6],
])

const LINE = 'visit * 4 + position'
const SLOT = roll('item', LINE, '(SELECT max(slot) FROM shelf)')
const QTY = pick('qty', LINE, [
  [1, 76],
  [2, 19],
  [3, 5],
])

/** Gives what is on sale its slots, so that popular items are drawn more. */
export const fillShelf = (sql: Sql) =>
  sql.exec(`
    DELETE FROM shelf;
    WITH RECURSIVE copies (item, remaining) AS (
      SELECT items.rowid, slots FROM items JOIN popularity ON itemId = id
      WHERE availableToday AND NOT archived
      UNION ALL
      SELECT item, remaining - 1 FROM copies WHERE remaining > 1
    )
    INSERT INTO shelf (item) SELECT item FROM copies;`)

/** Decides when a day's customers come, what they buy and how they pay. */
export function planVisits(sql: Sql, day: TradingDay) {
  const first = day.serial * MOST_VISITS_A_DAY
  const openFor = day.sellsUntil - day.opensAt
  return sql.exec(`
    WITH RECURSIVE queue (visit) AS (
      SELECT ${first}
      UNION ALL
      SELECT visit + 1 FROM queue LIMIT ${day.saleCount}
    ), arrivals (visit, served) AS (
      SELECT visit,
             (visit - ${first} + ${roll('arrival', 'visit', 1000)} / 1000.0)
               / ${day.saleCount}
      FROM queue
    )
    INSERT INTO visits (visit, paidAt, method, billCents, lineCount)
    SELECT visit, ${day.opensAt} + CAST(${openFor} * ${HOURS_GONE} AS INTEGER),
           ${METHOD}, ${BILL_CENTS}, ${LINE_COUNT}
    FROM arrivals;

    DELETE FROM baskets;
    WITH positions (position) AS (VALUES (1), (2), (3), (4))
    INSERT OR IGNORE INTO baskets (visit, item, position, qty)
    SELECT visit, item, position, ${QTY}
    FROM visits CROSS JOIN positions CROSS JOIN shelf
    WHERE position <= lineCount AND slot = 1 + ${SLOT};`)
}
