import type { Database } from '@/repositories/database'
import type { Stored } from '@/repositories/sql'
import { recountStock } from '@/repositories/stock.repository'
import type { Item } from '@/types/menu.type'
import { searchKey } from '@/utils/text'

type ItemRow = Stored<Omit<Item, 'allergens'>> & { allergens: string }

const toItem = (row: ItemRow): Item => ({
  ...row,
  allergens: JSON.parse(row.allergens) as string[],
  taxable: row.taxable === 1,
  availableToday: row.availableToday === 1,
  archived: row.archived === 1,
})

/** Every item, archived too, by category and then by name. */
export const listItems = (db: Database) =>
  db.read(async (sql) => {
    const rows = await sql.all<ItemRow>(
      `SELECT i.id, i.name, categoryId, priceCents, unitCostCents, taxable,
              photoName, allergens, stockCount, lowStockThreshold,
              availableToday, archived
       FROM items i LEFT JOIN categories c ON c.id = i.categoryId
       ORDER BY c.sortOrder NULLS LAST, i.nameKey`,
    )
    return rows.map(toItem)
  })

export const createItems = (db: Database, items: Item[]) =>
  db.write(async (tx) => {
    for (const { stockCount, allergens, ...item } of items) {
      await tx.insert('items', {
        ...item,
        nameKey: searchKey(item.name),
        allergens: JSON.stringify(allergens),
        createdAt: tx.now,
        updatedAt: tx.now,
      })
      await recountStock(tx, item.id, stockCount)
    }
  })

/** Stock is recounted only when it is among the changes. */
export const updateItem = (
  db: Database,
  { id, stockCount, allergens, ...changes }: Partial<Item> & Pick<Item, 'id'>,
) =>
  db.write(async (tx) => {
    await tx.update(
      'items',
      { id },
      {
        ...changes,
        ...(changes.name !== undefined && { nameKey: searchKey(changes.name) }),
        ...(allergens && { allergens: JSON.stringify(allergens) }),
        updatedAt: tx.now,
      },
    )
    if (stockCount !== undefined) await recountStock(tx, id, stockCount)
  })
