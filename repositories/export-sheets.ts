import { PAYMENT_METHODS } from '@/constants/payment.constant'
import type { Sheet } from '@/types/export.type'

const inPeriod = (time: string) => `${time} >= ?1 AND ${time} < ?2`
const inDays = (day: string) => `${day} >= ?3 AND ${day} < ?4`

const SALES = { table: 'sales', where: inPeriod('createdAt') }
const ORDERS = {
  table: 'orders',
  where: `createdAt < ?2 AND coalesce(keptAt, closedAt, ?2) >= ?1 OR EXISTS (
    SELECT 1 FROM payments WHERE orderNumber = number AND ${inPeriod('+paidAt')})`,
}
const PURCHASES = { table: 'purchases', where: inDays('purchasedOn') }

const LINE_COLUMNS: Sheet['columns'] = [
  ['item', 'name'],
  ['qty', 'qty'],
  ['unitPrice', 'unitPriceCents', 'money'],
  ['amount', 'qty * unitPriceCents', 'money'],
  ['taxable', 'taxable', 'flag'],
]

/** The files of an export: the rows of each, and the SQL for its columns. */
export const SHEETS: Sheet[] = [
  {
    name: 'sales',
    ...SALES,
    columns: [
      ['sale', 'number'],
      ['time', 'createdAt', 'time'],
      ['status', 'status'],
      ['subtotal', 'subtotalCents', 'money'],
      [
        'taxableSubtotal',
        `(SELECT total(qty * unitPriceCents * taxable)
          FROM saleLines WHERE saleNumber = number)`,
        'money',
      ],
      ['taxRate', 'taxRate', 'rate'],
      ['tax', 'taxCents', 'money'],
      ['total', 'totalCents', 'money'],
      ['method', 'method'],
      ['tendered', 'tenderedCents', 'money'],
      ...PAYMENT_METHODS.map((method): Sheet['columns'][number] => [
        method,
        `(SELECT total(amountCents) FROM payments p
          WHERE saleNumber = number AND p.method = '${method}')`,
        'money',
      ]),
      ['order', 'orderNumber'],
      ['phone', 'receiptPhone', 'phone'],
      ['edited', 'editedAt', 'time'],
      ['note', 'note'],
    ],
  },
  {
    name: 'sale-lines',
    ...SALES,
    join: 'JOIN saleLines ON saleNumber = number',
    columns: [
      ['sale', 'number'],
      ['status', 'status'],
      ...LINE_COLUMNS,
      ['unitCost', 'unitCostCents', 'money'],
    ],
  },
  {
    name: 'sale-revisions',
    ...SALES,
    join: 'JOIN saleRevisions ON saleNumber = number',
    columns: [
      ['sale', 'number'],
      ['time', 'revisedAt', 'time'],
      ['kind', 'kind'],
      ['reason', 'reason'],
      ['totalBefore', `saleBefore ->> 'totalCents'`, 'money'],
      ['methodBefore', `saleBefore ->> 'method'`],
      ['noteBefore', `saleBefore ->> 'note'`],
      [
        'linesBefore',
        `(SELECT group_concat((value ->> 'qty') || ' × ' || (value ->> 'name'), '; ')
          FROM json_each(saleBefore, '$.lines'))`,
      ],
    ],
  },
  {
    name: 'payments',
    table: 'payments',
    where: inPeriod('paidAt'),
    columns: [
      ['time', 'paidAt', 'time'],
      ['kind', 'kind'],
      ['method', 'method'],
      ['amount', 'amountCents', 'money'],
      ['sale', 'saleNumber'],
      ['order', 'orderNumber'],
    ],
  },
  {
    name: 'stock-movements',
    table: 'stockMovements',
    where: inPeriod('movedAt'),
    join: 'JOIN items ON items.id = itemId',
    columns: [
      ['time', 'movedAt', 'time'],
      ['item', 'name'],
      ['change', 'delta'],
      ['stock', 'stockAfter'],
      ['reason', 'reason'],
      ['sale', 'saleNumber'],
    ],
  },
  {
    name: 'pre-orders',
    ...ORDERS,
    columns: [
      ['order', 'number'],
      ['time', 'createdAt', 'time'],
      ['customer', 'customerName'],
      ['phone', 'phone', 'phone'],
      ['pickup', 'pickupAt', 'time'],
      ['status', 'status'],
      ['closed', 'closedAt', 'time'],
      [
        'sale',
        '(SELECT s.number FROM sales s WHERE orderNumber = orders.number)',
      ],
      [
        'subtotal',
        `(SELECT total(qty * unitPriceCents)
          FROM orderLines WHERE orderNumber = number)`,
        'money',
      ],
      [
        'deposit',
        '(SELECT total(amountCents) FROM payments WHERE orderNumber = number)',
        'money',
      ],
      ['depositKept', 'keptCents', 'money'],
      ['depositKeptAt', 'keptAt', 'time'],
      ['note', 'notes'],
    ],
  },
  {
    name: 'pre-order-lines',
    ...ORDERS,
    join: 'JOIN orderLines ON orderNumber = number',
    columns: [['order', 'number'], ...LINE_COLUMNS],
  },
  {
    name: 'purchases',
    ...PURCHASES,
    columns: [
      ['purchase', 'id'],
      ['date', 'purchasedOn'],
      ['vendor', 'vendor'],
      ['category', 'category'],
      ['total', 'totalCents', 'money'],
      ['scannedText', 'ocrText'],
    ],
  },
  {
    name: 'purchase-lines',
    ...PURCHASES,
    join: 'JOIN purchaseLines ON purchaseId = id',
    columns: [
      ['purchase', 'id'],
      ['date', 'purchasedOn'],
      ['vendor', 'vendor'],
      ['item', 'description'],
      ['amount', 'amountCents', 'money'],
    ],
  },
  {
    name: 'waste',
    table: 'wasteEntries',
    where: inDays('day'),
    columns: [
      ['date', 'day'],
      ['item', 'name'],
      ['qty', 'qty'],
      ['wasteCost', 'costCents', 'money'],
    ],
  },
  {
    name: 'prep-notes',
    table: 'dayNotes',
    where: inDays('day'),
    columns: [
      ['date', 'day'],
      ['note', 'prepNotes'],
    ],
  },
  {
    name: 'daily-summaries',
    table: 'dailySummaries',
    where: inDays('day'),
    columns: [
      ['date', 'day'],
      ['revenue', 'revenueCents', 'money'],
      ['saleCount', 'saleCount'],
      ['itemsSold', 'itemsSold'],
      ['wasteCost', 'wasteCostCents', 'money'],
      ['expectedCash', 'cashExpectedCents', 'money'],
      ['note', 'prepNotes'],
      ['closed', 'closedAt', 'time'],
    ],
  },
  {
    name: 'items',
    table: 'items',
    columns: [
      ['item', 'name'],
      ['category', '(SELECT c.name FROM categories c WHERE c.id = categoryId)'],
      ['unitPrice', 'priceCents', 'money'],
      ['unitCost', 'unitCostCents', 'money'],
      ['taxable', 'taxable', 'flag'],
      [
        'allergens',
        `(SELECT group_concat(value, ', ') FROM json_each(allergens))`,
      ],
      ['stock', 'stockCount'],
      ['lowStockAt', 'lowStockThreshold'],
      ['availableToday', 'availableToday', 'flag'],
      ['archived', 'archived', 'flag'],
    ],
  },
  { name: 'categories', table: 'categories', columns: [['category', 'name']] },
  {
    name: 'settings',
    table: 'settings',
    columns: [
      ['businessName', 'businessName'],
      ['taxRate', 'taxRate', 'rate'],
      ['receiptFooter', 'receiptFooter'],
    ],
  },
]
