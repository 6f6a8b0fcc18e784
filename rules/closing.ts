import type { DayFigures, DayReview } from '@/types/closing.type'
import { sumBy } from '@/utils/sum-by'

export const figuresOf = ({ report, waste, cash }: DayReview): DayFigures => ({
  revenueCents: report.revenueCents,
  saleCount: report.saleCount,
  itemsSold: report.itemsSold,
  wasteCostCents: sumBy(waste, (entry) => entry.costCents),
  cashExpectedCents: cash.totalCents,
})

/** Whether a closed day's figures or notes differ from its summary's. */
export function hasMovedSinceClosing(review: DayReview) {
  const { summary } = review
  const now = { ...figuresOf(review), prepNotes: review.prepNotes }
  const names = Object.keys(now) as (keyof typeof now)[]
  return !!summary && names.some((name) => now[name] !== summary[name])
}
