import { HOUR } from '@/dev/sample/calendar'
import { CUSTOMERS } from '@/dev/sample/customers'
import { sampleIdSql } from '@/dev/sample/ids'
import { FIRST_BOOKED_DAYS_AGO } from '@/dev/sample/recent-orders'
import type { Scene } from '@/dev/sample/scene'
import type { Sql } from '@/repositories/sql'
import { searchKey } from '@/utils/text'

const NOTICE = 48 * HOUR

const ORDERS = `
  INSERT INTO orders (number, id, customerName, customerKey, phone, pickupAt,
    status, notes, createdAt, confirmedAt, readyAt, closedAt, closedTaxRate)
  SELECT booking, ${sampleIdSql('pastOrder', 'booking')}, customerName,
         customerKey, phone, createdAt - createdAt % ${HOUR / 2},
         iif(cancelled, 'cancelled', 'completed'), '', createdAt - ${NOTICE},
         createdAt - ${NOTICE / 2}, iif(cancelled, NULL, createdAt - ${HOUR}),
         createdAt, taxRate
  FROM bookings CROSS JOIN sales ON number = sale
  CROSS JOIN customers ON customers.rowid = 1 + booking * 7 % ${CUSTOMERS.length};

  INSERT INTO orderLines (orderNumber, position, itemId, name, unitPriceCents,
                          taxable, qty)
  SELECT booking, position, itemId, name, unitPriceCents, taxable, qty
  FROM bookings CROSS JOIN saleLines ON saleNumber = sale;`

// A sale's payments are listed by id, so the one it has becomes the deposit
// and the balance is added after it.
const PICKUPS = `
  DELETE FROM bookings WHERE cancelled;

  UPDATE sales SET orderNumber = booking FROM bookings WHERE number = sale;

  UPDATE payments
  SET kind = 'deposit', orderNumber = booking, paidAt = paidAt - ${NOTICE},
      amountCents = depositCents
  FROM bookings WHERE saleNumber = sale AND depositCents > 0;

  INSERT INTO payments (paidAt, kind, method, amountCents, saleNumber)
  SELECT createdAt, 'sale', method, totalCents - depositCents, number
  FROM bookings CROSS JOIN sales ON number = sale WHERE depositCents > 0;`

async function bookLargestSales(sql: Sql, count: number) {
  await sql.insert(
    'customers',
    ...CUSTOMERS.map((customer) => ({
      ...customer,
      customerKey: searchKey(customer.customerName),
    })),
  )
  await sql.exec(`
    INSERT INTO bookings (sale, cancelled, depositCents)
    SELECT number, row_number() OVER (ORDER BY number) % 12 = 0,
           totalCents / 2 - totalCents / 2 % 2000
    FROM (
      SELECT number, totalCents FROM sales
      WHERE createdAt > (SELECT min(createdAt) FROM sales) + ${NOTICE}
      ORDER BY totalCents DESC, number DESC LIMIT ${count}
    )
    ORDER BY number;
    ${ORDERS} ${PICKUPS}`)
}

/**
 * Recasts the largest sales so far as the pickups of pre-orders. A cancelled
 * order only borrows its sale's lines. It comes before any recent order is
 * booked, which keeps order numbers in time order.
 */
export const pastOrders = (count: number): Scene => ({
  daysAgo: FIRST_BOOKED_DAYS_AGO + 1,
  through: 1,
  play: (db) => db.write((tx) => bookLargestSales(tx, count)),
})
