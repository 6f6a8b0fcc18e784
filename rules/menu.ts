import type { Line } from '@/types/line.type'
import type { Item } from '@/types/menu.type'
import { searchKey } from '@/utils/text'

/** Whether Register and Customer Menu show the item. */
export const isOnSale = (item: Item) => item.availableToday && !item.archived

/** The item at today's name and price. */
export const lineOfItem = (item: Item, qty = 1): Line => ({
  itemId: item.id,
  name: item.name,
  unitPriceCents: item.priceCents,
  taxable: item.taxable,
  qty,
})

export const newItem = (id: string): Item => ({
  id,
  name: '',
  categoryId: null,
  priceCents: 0,
  unitCostCents: 0,
  taxable: true,
  photoName: null,
  allergens: [],
  stockCount: null,
  lowStockThreshold: 0,
  availableToday: true,
  archived: false,
})

export function hasItemNamed(
  items: readonly Pick<Item, 'name'>[],
  name: string,
) {
  const key = searchKey(name)
  return items.some((item) => searchKey(item.name) === key)
}
