import type { Order } from '@/types/order.type'
import type { DayKey } from '@/types/period.type'
import type { ExpectedCash, Report } from '@/types/report.type'

export interface WasteEntry {
  id: string
  day: DayKey
  itemId: string
  name: string
  qty: number
  costCents: number
}

export interface DayFigures {
  revenueCents: number
  saleCount: number
  itemsSold: number
  wasteCostCents: number
  cashExpectedCents: number
}

export interface DailySummary extends DayFigures {
  day: DayKey
  prepNotes: string
  closedAt: number
}

/** A day as it stands now, beside the summary saved when it was closed. */
export interface DayReview {
  day: DayKey
  report: Report
  cash: ExpectedCash
  waste: WasteEntry[]
  ordersWithoutSale: Order[]
  prepNotes: string
  summary: DailySummary | null
}
