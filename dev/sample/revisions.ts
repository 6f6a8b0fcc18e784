import { itemNamed } from '@/dev/sample/menu'
import type { Scene } from '@/dev/sample/scene'
import type { Database } from '@/repositories/database'
import { editSale, voidSale } from '@/repositories/revision.repository'
import { readSale } from '@/repositories/sale.repository'
import { lineOfItem } from '@/rules/menu'
import type { SaleEdit } from '@/types/revision.type'
import type { Sale } from '@/types/sale.type'

const CHOICES = { writeBack: true, moneyMovesNow: true }

/** The newest untouched walk-in sale whose row and lines meet a condition. */
const latestSale = (db: Database, condition: string) =>
  db.read(async (sql) => {
    const { number } = await sql.one<Pick<Sale, 'number'>>(
      `SELECT number FROM sales
       WHERE revision = 0 AND orderNumber IS NULL
         AND (SELECT ${condition} FROM saleLines WHERE saleNumber = number)
       ORDER BY number DESC LIMIT 1`,
    )
    return readSale(sql, number)
  })

const edit = (db: Database, sale: Sale, changes: Partial<SaleEdit>) =>
  editSale(db, { ...sale, ...CHOICES, cashCents: null, ...changes })

async function removeOneUnit(db: Database) {
  const sale = await latestSale(db, 'max(qty) > 1')
  const extra = sale.lines.find((line) => line.qty > 1)
  await edit(db, sale, {
    lines: sale.lines.map((line) =>
      line === extra ? { ...line, qty: line.qty - 1 } : line,
    ),
    note: 'Rang up one too many',
  })
}

async function addLatte(db: Database) {
  const sale = await latestSale(
    db,
    `method = 'card' AND NOT max(name = 'Latte')`,
  )
  const latte = { ...lineOfItem(itemNamed('Latte')), position: null }
  await edit(db, sale, {
    lines: [...sale.lines, latte],
    note: 'Added a latte after paying',
  })
}

async function correctMethod(db: Database) {
  const sale = await latestSale(db, `method = 'cash'`)
  await edit(db, sale, { method: 'card', note: 'Paid by card, not cash' })
}

const voidLatest =
  (method: Sale['method'], reason: string) => async (db: Database) => {
    const sale = await latestSale(db, `method = '${method}'`)
    await voidSale(db, { ...sale, ...CHOICES, keepDeposit: false, reason })
  }

export const REVISIONS: Scene[] = [
  { daysAgo: 4, through: 0.7, play: addLatte },
  {
    daysAgo: 3,
    through: 0.6,
    play: voidLatest('cash', 'Customer changed their mind'),
  },
  { daysAgo: 1, through: 0.7, play: correctMethod },
  { daysAgo: 0, through: 0.6, play: voidLatest('card', 'Card was declined') },
  { daysAgo: 0, through: 0.9, play: removeOneUnit },
]
