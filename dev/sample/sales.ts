import { SETTINGS } from '@/dev/sample/bakery'
import { sampleIdSql } from '@/dev/sample/ids'
import type { Sql } from '@/repositories/sql'

// CROSS JOIN fixes the order of the loops: scratch tables have no statistics.
const LINES_DUE = `
  visits CROSS JOIN baskets USING (visit)
  CROSS JOIN items ON items.rowid = item
  WHERE saleNumber IS NOT NULL`

const SALES = `
  WITH priced AS (
    SELECT saleNumber, paidAt, method, billCents,
           sum(qty * priceCents) AS subtotal,
           (sum(qty * priceCents * taxable) * ${SETTINGS.taxRate} + 50000)
             / 100000 AS tax
    FROM ${LINES_DUE} GROUP BY visit
  )
  INSERT INTO sales (number, id, createdAt, subtotalCents, taxRate, taxCents,
                     totalCents, status, method, tenderedCents)
  SELECT saleNumber, ${sampleIdSql('sale', 'saleNumber')}, paidAt, subtotal,
         ${SETTINGS.taxRate}, tax, subtotal + tax, 'completed', method,
         iif(method = 'cash',
             (subtotal + tax + billCents - 1) / billCents * billCents, NULL)
  FROM priced;`

const LINES = `
  INSERT INTO saleLines (saleNumber, position, itemId, name, unitPriceCents,
                         unitCostCents, taxable, qty)
  SELECT saleNumber, position, id, name, priceCents, unitCostCents, taxable, qty
  FROM ${LINES_DUE};`

const PAYMENTS = `
  INSERT INTO payments (paidAt, kind, method, amountCents, saleNumber)
  SELECT paidAt, 'sale', sales.method, totalCents, number
  FROM visits CROSS JOIN sales ON number = saleNumber;`

const STOCK = `
  INSERT INTO stockMovements (itemId, movedAt, delta, reason, saleNumber,
                              stockAfter)
  SELECT id, paidAt, -qty, 'sale', saleNumber,
         stockCount - sum(qty) OVER (PARTITION BY item ORDER BY visit)
  FROM ${LINES_DUE} AND stockCount IS NOT NULL
  ORDER BY visit;

  UPDATE items SET stockCount = stockCount - sold.qty
  FROM (
    SELECT item, sum(qty) AS qty
    FROM ${LINES_DUE} AND stockCount IS NOT NULL GROUP BY item
  ) sold
  WHERE items.rowid = sold.item;`

/** Turns the visits planned up to a time into the next sales. */
export const sellUntil = (sql: Sql, until: number) =>
  sql.exec(`
    UPDATE visits
    SET saleNumber = (SELECT coalesce(max(number), 0) + 1 FROM sales)
                     + visit - (SELECT min(visit) FROM visits)
    WHERE paidAt <= ${until};
    ${SALES} ${LINES} ${PAYMENTS} ${STOCK}
    DELETE FROM visits WHERE saleNumber IS NOT NULL;`)
