import { useState } from 'react'

import { useItems } from '@/hooks/use-items'
import { useScreenShown } from '@/providers/screen-provider'
import { isOnSale } from '@/rules/menu'
import { isLowStock } from '@/rules/stock'
import type { Item } from '@/types/menu.type'
import { matchesSearch } from '@/utils/text'

const FILTERS = {
  all: (item: Item) => !item.archived,
  today: isOnSale,
  low: isLowStock,
  archived: (item: Item) => item.archived,
}

export type MenuFilter = keyof typeof FILTERS

export const MENU_FILTERS = Object.keys(FILTERS) as MenuFilter[]

/**
 * An item stays listed while it is being changed from the list. If it left on
 * ceasing to be low, the next tap on its plus would restock the one below.
 */
export function useMenuList(filter: MenuFilter, search: string) {
  const items = useItems()
  const visit = `${filter} ${useScreenShown()}`
  const matching = items.filter(FILTERS[filter]).map(({ id }) => id)
  const [listed, setListed] = useState({ visit, ids: new Set(matching) })

  const ids = new Set([
    ...(listed.visit === visit ? listed.ids : []),
    ...matching,
  ])
  if (listed.visit !== visit || ids.size > listed.ids.size) {
    setListed({ visit, ids })
  }

  return items.filter(
    ({ id, name }) => ids.has(id) && matchesSearch(name, search),
  )
}
