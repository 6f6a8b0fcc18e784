import { allOf, type Condition } from '@/repositories/conditions'
import type { Database } from '@/repositories/database'
import { PAGE_SIZE, toPage } from '@/repositories/paging'
import { takingsOfEach } from '@/repositories/report.repository'
import type { Sql } from '@/repositories/sql'
import { isWithin, periodOf } from '@/rules/period'
import { readSaleSearch } from '@/rules/sale-search'
import type { Page } from '@/types/page.type'
import type { Period } from '@/types/period.type'
import type { ListedSale, SaleFilter } from '@/types/sale-list.type'
import { matchesSearch } from '@/utils/text'

type SaleRow = Omit<ListedSale, 'day'>

// "revision > 0" lets SQLite use its small index of edited and voided sales.
const MARKS = {
  edited: 'revision > 0 AND editedAt IS NOT NULL',
  voided: `revision > 0 AND status = 'voided'`,
}

/** A best seller fills a page from these, so its older sales go unread. */
const RECENT_SALES = 3_000

const MATCHING = `number IN (
  SELECT found FROM (
    SELECT number AS found FROM sales WHERE totalCents = ?
    UNION ALL SELECT number FROM sales
      WHERE number IN (SELECT value FROM json_each(?))
    UNION ALL SELECT saleNumber FROM saleLines
      WHERE name IN (SELECT value FROM json_each(?)))
  WHERE found > (SELECT max(number) FROM sales) - ?)`

/** The distinct names ever sold, one index seek each, however many sales. */
const namesSold = (sql: Sql) =>
  sql.json<string[]>(
    `WITH RECURSIVE sold (name) AS (
       SELECT min(name) FROM saleLines
       UNION ALL
       SELECT (SELECT min(name) FROM saleLines WHERE name > sold.name)
       FROM sold WHERE name IS NOT NULL)
     SELECT json_group_array(name) AS json FROM sold WHERE name IS NOT NULL`,
  )

/** Words are matched here because SQLite cannot fold accents. */
async function searchSales(
  sql: Sql,
  conditions: Condition[],
  totalCents: number | null,
  text: string,
) {
  const names = await namesSold(sql)
  const noted = await sql.all<{ number: number; note: string }>(
    `SELECT number, note FROM sales WHERE revision > 0 AND note <> ''`,
  )
  const matchesOf = (words: string) => ({
    sold: names.filter((name) => matchesSearch(name, words)),
    notes: noted.filter(({ note }) => matchesSearch(note, words)),
  })
  // "almond croissant" is one item, but "croissant latte" has to be two.
  const whole = matchesOf(text)
  const parts =
    whole.sold.length + whole.notes.length
      ? [whole]
      : text.split(' ').map(matchesOf)

  const amongLatest = (count: number) =>
    newestSales(sql, [
      ...conditions,
      ...parts.map(({ sold, notes }): Condition => [
        MATCHING,
        totalCents,
        JSON.stringify(notes.map(({ number }) => number)),
        JSON.stringify(sold),
        count,
      ]),
    ])
  const recent = await amongLatest(RECENT_SALES)
  return recent.length === PAGE_SIZE
    ? recent
    : amongLatest(Number.MAX_SAFE_INTEGER)
}

function conditionsOf({ method, mark, period }: SaleFilter) {
  const conditions: Condition[] = []
  // Beside a narrower condition, "+" keeps SQLite off the index of methods.
  if (method)
    conditions.push([`${mark || period ? '+' : ''}method = ?`, method])
  if (mark) conditions.push([MARKS[mark]])
  if (period) {
    conditions.push([
      'createdAt >= ? AND createdAt < ?',
      period.start,
      period.end,
    ])
  }
  return conditions
}

function newestSales(sql: Sql, conditions: Condition[]) {
  const [where, ...params] = allOf(conditions)
  return sql.json<SaleRow[]>(
    `SELECT json_group_array(json_object(
       'number', number, 'createdAt', createdAt, 'totalCents', totalCents,
       'method', method, 'status', status, 'editedAt', editedAt,
       'orderNumber', orderNumber, 'lines', json((
         SELECT json_group_array(json_object('name', name, 'qty', qty))
         FROM saleLines WHERE saleNumber = number))
     ) ORDER BY number DESC) AS json
     FROM sales WHERE number IN (
       SELECT number FROM sales WHERE ${where}
       ORDER BY number DESC LIMIT ${PAGE_SIZE})`,
    ...params,
  )
}

async function withDays(sql: Sql, sales: SaleRow[]): Promise<ListedSale[]> {
  const periods: Period[] = []
  for (const { createdAt } of sales) {
    if (periods.some((day) => isWithin(day, createdAt))) continue
    periods.push(periodOf('day', createdAt))
  }
  const days = await takingsOfEach(sql, periods)
  return sales.flatMap((sale) =>
    days
      .filter((day) => isWithin(day, sale.createdAt))
      .map((day) => ({ ...sale, day })),
  )
}

/** Newest first, except that a sale searched for by its number leads. */
export const listSales = (
  db: Database,
  filter: SaleFilter,
  before: number | null,
) =>
  db.read(async (sql): Promise<Page<ListedSale>> => {
    const { number, totalCents, text } = readSaleSearch(filter.search ?? '')
    const conditions = conditionsOf(filter)
    const numbered =
      number && !before
        ? await newestSales(sql, [...conditions, ['number = ?', number]])
        : []

    if (number) conditions.push(['number <> ?', number])
    if (before) conditions.push(['number < ?', before])
    if (text === null)
      return { rows: await withDays(sql, numbered), next: null }
    const others = await (text
      ? searchSales(sql, conditions, totalCents, text)
      : newestSales(sql, conditions))

    return {
      ...toPage(others, (last) => last.number),
      rows: await withDays(sql, [...numbered, ...others]),
    }
  })
