import { useMemo, useState } from 'react'

import { useItems } from '@/hooks/use-items'
import { isOnSale } from '@/rules/menu'
import { matchesSearch } from '@/utils/text'

/** What is on sale today, narrowed by a search or else by a category. */
export function useShelf() {
  const items = useItems()
  const [search, setSearch] = useState<string | null>(null)
  const [chosenId, setChosenId] = useState<string | null>(null)
  const onSale = useMemo(() => items.filter(isOnSale), [items])

  // A category can be emptied or deleted while it is the chosen one.
  const isStocked = onSale.some((item) => item.categoryId === chosenId)
  const categoryId = isStocked && !search ? chosenId : null

  const shown = useMemo(
    () =>
      onSale.filter((item) =>
        categoryId
          ? item.categoryId === categoryId
          : matchesSearch(item.name, search ?? ''),
      ),
    [categoryId, onSale, search],
  )

  function chooseCategory(id: string | null) {
    setSearch(null)
    setChosenId(id)
  }

  return { onSale, shown, search, setSearch, categoryId, chooseCategory }
}
