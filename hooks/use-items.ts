import { useSuspenseQuery } from '@tanstack/react-query'

import { resident, usePagedRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { useTill } from '@/providers/till-provider'
import {
  createItems,
  listItems,
  updateItem,
} from '@/repositories/item.repository'
import { adjustStock, listMovements } from '@/repositories/stock.repository'
import { newItem } from '@/rules/menu'
import { saveItem } from '@/services/item.service'
import type { Item } from '@/types/menu.type'

export const itemsQuery = resident('items', listItems)

export const useItems = () => useSuspenseQuery(itemsQuery(useTill().db)).data

export const useItem = (id: string | undefined) =>
  useItems().find((item) => item.id === id)

export const useSaveItem = () => useWrite(saveItem, { changes: ['items'] })

export const useCreateItems = () =>
  useWrite(
    (db, items: Partial<Item>[], { crypto }) =>
      createItems(
        db,
        items.map((item) => ({ ...newItem(crypto.uuid()), ...item })),
      ),
    { changes: ['items'] },
  )

export const useUpdateItem = () =>
  useWrite(updateItem, { changes: ['items'], repeatable: true })

export const useAdjustStock = () =>
  useWrite(adjustStock, { changes: ['items'], repeatable: true })

export const useStockHistory = (itemId: string) =>
  usePagedRead({
    key: ['stock-history', itemId],
    topics: ['items'],
    read: (db, before) => listMovements(db, itemId, before),
  })
