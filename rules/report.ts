import { divideHalfUp } from '@/rules/totals'
import type { StepUnit } from '@/types/period.type'
import type { ItemSales, Report, ReportPart } from '@/types/report.type'
import { sumBy } from '@/utils/sum-by'
import { searchKey } from '@/utils/text'

const TOP_ITEMS = 10

/** By quantity and then name, with the spellings of a custom line as one. */
function rankItems(sales: readonly ItemSales[]) {
  const merged = new Map<string, ItemSales>()
  for (const sold of sales) {
    const key = sold.itemId ?? searchKey(sold.name)
    const sum = merged.get(key) ?? { ...sold, qty: 0, salesCents: 0 }
    sum.qty += sold.qty
    sum.salesCents += sold.salesCents
    merged.set(key, sum)
  }
  return [...merged.values()].sort(
    (a, b) => b.qty - a.qty || (a.name < b.name ? -1 : 1),
  )
}

/** Adds up the parts of a period. */
export function reportOf(unit: StepUnit, parts: ReportPart[]): Report {
  const bars = parts.flatMap((part) => part.bars)
  const items = parts.flatMap((part) => part.items)
  const revenueCents = sumBy(bars, (bar) => bar.revenueCents)
  const taxCents = sumBy(bars, (bar) => bar.taxCents)
  const saleCount = sumBy(bars, (bar) => bar.saleCount)

  const byMethod = { cash: 0, card: 0, tap_to_pay: 0, other: 0 }
  for (const paid of parts.flatMap((part) => part.payments)) {
    byMethod[paid.method] += paid.amountCents
  }

  return {
    revenueCents,
    taxCents,
    netSalesCents: revenueCents - taxCents,
    saleCount,
    averageSaleCents: saleCount ? divideHalfUp(revenueCents, saleCount) : 0,
    itemsSold: sumBy(items, (item) => item.qty),
    keptDepositsCents: sumBy(parts, (part) => part.keptDepositsCents),
    byMethod,
    topItems: rankItems(items).slice(0, TOP_ITEMS),
    chart: { unit, bars },
  }
}
