export interface Category {
  id: string
  name: string
}

export interface Item {
  id: string
  name: string
  categoryId: string | null
  priceCents: number
  unitCostCents: number
  taxable: boolean
  photoName: string | null
  allergens: string[]
  /** Null when stock is not tracked. */
  stockCount: number | null
  lowStockThreshold: number
  availableToday: boolean
  archived: boolean
}
