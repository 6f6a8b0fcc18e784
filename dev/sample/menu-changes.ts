import { itemNamed } from '@/dev/sample/menu'
import type { Scene } from '@/dev/sample/scene'
import { fillShelf } from '@/dev/sample/visits'
import { updateItem } from '@/repositories/item.repository'
import type { Item } from '@/types/menu.type'

// At closing time, since a day's baskets are chosen before it opens.
const withdraw = (
  daysAgo: number,
  name: string,
  change: Partial<Item>,
): Scene => ({
  daysAgo,
  through: 1,
  async play(db) {
    await updateItem(db, { ...change, id: itemNamed(name).id })
    await db.write(fillShelf)
  },
})

export const MENU_CHANGES = [
  withdraw(14, 'Pumpkin Scone', { archived: true }),
  withdraw(1, 'Soft Pretzel', { availableToday: false }),
]
