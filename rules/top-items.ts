import type { ItemSales } from '@/types/report.type'
import { searchKey } from '@/utils/text'

/** By quantity and then name, with the spellings of a custom line as one. */
export function rankItems(sales: readonly ItemSales[]) {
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
