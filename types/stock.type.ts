import type { Item } from '@/types/menu.type'

export type StockLevel = Pick<
  Item,
  'id' | 'name' | 'stockCount' | 'lowStockThreshold'
>

/** What something asks of an item's stock. */
export interface StockChange {
  itemId: string
  delta: number
}

/** What that does to a tracked item. */
export interface StockMove {
  itemId: string
  name: string
  before: number
  after: number
  threshold: number
}

/** An entry in an item's stock history. */
export interface StockMovement extends StockChange {
  id: number
  movedAt: number
  reason: 'sale' | 'edit' | 'void' | 'waste' | 'count'
  saleNumber: number | null
  /** Null when this is where tracking stopped. */
  stockAfter: number | null
}

export interface StockAlert {
  level: 'low' | 'negative'
  name: string
  stockCount: number
}
