import { allOf, type Condition } from '@/repositories/conditions'
import { namedLike } from '@/repositories/customer.repository'
import type { Database } from '@/repositories/database'
import { pageByOffset } from '@/repositories/paging'
import { paymentsOfOrder } from '@/repositories/payment.repository'
import type { Sql } from '@/repositories/sql'
import type { Order, OrderRecord } from '@/types/order.type'
import type { Period } from '@/types/period.type'

const ORDER = `json_object(
  'number', o.number, 'status', o.status, 'customerName', customerName,
  'phone', phone, 'pickupAt', pickupAt, 'notes', notes,
  'createdAt', o.createdAt, 'confirmedAt', confirmedAt, 'readyAt', readyAt,
  'closedAt', closedAt, 'closedTaxRate', closedTaxRate, 'keptCents', keptCents,
  'saleNumber', s.number, 'saleStatus', s.status,
  'depositCents', (
    SELECT total(amountCents) FROM payments WHERE orderNumber = o.number),
  'lines', json((
    SELECT json_group_array(json_object(
      'itemId', itemId, 'name', name, 'unitPriceCents', unitPriceCents,
      'taxable', json(iif(taxable, 'true', 'false')), 'qty', qty))
    FROM orderLines WHERE orderNumber = o.number)))`

const ORDERS = 'orders o LEFT JOIN sales s ON s.orderNumber = o.number'

function selectOrders(sql: Sql, conditions: Condition[], order: string) {
  const [where, ...params] = allOf(conditions)
  return sql.json<Order[]>(
    `SELECT json_group_array(json(found)) AS json FROM (
       SELECT ${ORDER} AS found FROM ${ORDERS} WHERE ${where} ORDER BY ${order})`,
    ...params,
  )
}

export const readOrder = async (
  sql: Sql,
  number: number,
): Promise<OrderRecord> => ({
  ...(await sql.json<Order>(
    `SELECT ${ORDER} AS json FROM ${ORDERS} WHERE o.number = ?`,
    number,
  )),
  payments: await paymentsOfOrder(sql, number),
})

export const getOrder = (db: Database, number: number) =>
  db.read((sql) => readOrder(sql, number))

/** Digits are an order's number or, from three up, part of a phone number. */
function matching(search: string): Condition {
  const digits = search.replace(/[\s#().+-]/g, '')
  if (!/^\d+$/.test(digits)) return namedLike(search)
  const isPhoneLike = digits.length >= 3 && !search.includes('#')
  const phone = isPhoneLike ? digits.slice(-10) : null
  return ['o.number = ? OR instr(substr(phone, -10), ?)', digits, phone]
}

/** Open orders to be picked up in a period, soonest first. */
export const listOpenOrders = (db: Database, due: Period, search: string) =>
  db.read((sql) =>
    selectOrders(
      sql,
      [
        ['closedAt IS NULL'],
        ['pickupAt >= ? AND pickupAt < ?', due.start, due.end],
        matching(search),
      ],
      'pickupAt, o.number',
    ),
  )

/** Completed and cancelled orders, latest pickup first. */
export const listPastOrders = (
  db: Database,
  search: string,
  offset: number | null,
) =>
  db.read((sql) =>
    pageByOffset(offset, (limit) =>
      selectOrders(
        sql,
        [['closedAt IS NOT NULL'], matching(search)],
        `pickupAt DESC, o.number DESC ${limit}`,
      ),
    ),
  )

export const ordersCompletedWithoutSale = (sql: Sql, { start, end }: Period) =>
  selectOrders(
    sql,
    [
      [`o.status = 'completed' AND s.number IS NULL`],
      ['closedAt >= ? AND closedAt < ?', start, end],
    ],
    'closedAt',
  )

export const countOrdersDue = (db: Database, before: number) =>
  db.read(async (sql) => {
    const { count } = await sql.one<{ count: number }>(
      `SELECT count(*) AS count FROM orders
       WHERE closedAt IS NULL AND pickupAt < ?`,
      before,
    )
    return count
  })
