import type { DayFigures, DayReview } from '@/types/closing.type'
import { sumBy } from '@/utils/sum-by'

export const figuresOf = ({ report, waste, cash }: DayReview): DayFigures => ({
  revenueCents: report.revenueCents,
  saleCount: report.saleCount,
  itemsSold: report.itemsSold,
  wasteCostCents: sumBy(waste, (entry) => entry.costCents),
  cashExpectedCents: cash.totalCents,
})

/** Whether a closed day's figures differ from its summary's. */
export function hasMovedSinceClosing(review: DayReview) {
  const { summary } = review
  const figures = figuresOf(review)
  const names = Object.keys(figures) as (keyof DayFigures)[]
  return !!summary && names.some((name) => figures[name] !== summary[name])
}
