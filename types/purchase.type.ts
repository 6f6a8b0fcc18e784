import type { PURCHASE_CATEGORIES } from '@/constants/purchase.constant'
import type { DayKey } from '@/types/period.type'

export type PurchaseCategory = (typeof PURCHASE_CATEGORIES)[number]

export interface PurchaseLine {
  description: string
  amountCents: number
}

export interface ListedPurchase {
  id: string
  vendor: string
  purchasedOn: DayKey
  totalCents: number
  category: PurchaseCategory
}

export interface Purchase extends ListedPurchase {
  photoName: string | null
  ocrText: string | null
  lines: PurchaseLine[]
}

export interface Spending {
  purchases: ListedPurchase[]
  wasteCostCents: number
  revenueCents: number
}
