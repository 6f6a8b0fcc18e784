import type { PurchaseCategory, Spending } from '@/types/purchase.type'
import { sumBy } from '@/utils/sum-by'

export const totalSpent = ({ purchases }: Spending) =>
  sumBy(purchases, (purchase) => purchase.totalCents)

export const spentOn = ({ purchases }: Spending, category: PurchaseCategory) =>
  sumBy(purchases, (bought) =>
    bought.category === category ? bought.totalCents : 0,
  )

export const costOfGoods = (spending: Spending) =>
  spentOn(spending, 'ingredients') + spending.wasteCostCents
