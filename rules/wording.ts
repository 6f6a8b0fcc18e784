import { t } from '@/i18n'
import { isOpen } from '@/rules/order'
import { balanceOf, orderTotals } from '@/rules/order-money'
import type { Line, Totals } from '@/types/line.type'
import type { Item } from '@/types/menu.type'
import type { Order } from '@/types/order.type'
import { formatMoney, formatRate, formatShare } from '@/utils/format-number'
import { dotted } from '@/utils/text'

// How lines and totals read, the same on a screen as in a message.

type Named = Pick<Line, 'name' | 'qty'>

export const describeLine = ({ qty, name }: Named) => `${qty} × ${name}`

/** "2 × Croissant, Latte" */
export const describeLines = (lines: readonly Named[]) =>
  lines
    .map((line) => (line.qty > 1 ? describeLine(line) : line.name))
    .join(', ')

export const describePrice = ({ unitPriceCents, taxable }: Line) =>
  dotted(
    t('lines.each', { price: formatMoney(unitPriceCents) }),
    !taxable && t('lines.noTax'),
  )

export const taxLabel = ({ taxRate }: Totals) =>
  t('lines.tax', { rate: formatRate(taxRate) })

/** "before → after", or just the one when they are the same. */
export const describeChange = (before: string, after: string) =>
  before === after ? after : `${before} → ${after}`

/** "Subtotal $7.50" and "Tax 8.25% $0.62" */
export const describeParts = (totals: Totals) => [
  `${t('lines.subtotal')} ${formatMoney(totals.subtotalCents)}`,
  `${taxLabel(totals)} ${formatMoney(totals.taxCents)}`,
]

export function describeBalance(cents: number) {
  const value = formatMoney(Math.abs(cents))
  if (cents === 0) return { label: t('orders.paidInFull'), value }
  return {
    label: t(cents > 0 ? 'orders.balanceDue' : 'orders.toGiveBack'),
    value,
  }
}

export function describeOrderMoney(order: Order, taxRate: number) {
  const amountOf = (cents: number) => ({ amount: formatMoney(cents) })
  if (!isOpen(order)) {
    return dotted(
      formatMoney(orderTotals(order, taxRate).totalCents),
      order.saleStatus === 'voided' && t('orders.card.saleVoided'),
      order.keptCents > 0 && t('orders.card.kept', amountOf(order.keptCents)),
    )
  }
  const balanceCents = balanceOf(order, taxRate)
  if (balanceCents <= 0) return t('orders.paidInFull')
  return dotted(
    t('orders.card.due', amountOf(balanceCents)),
    order.depositCents > 0 &&
      t('orders.card.paid', amountOf(order.depositCents)),
  )
}

export const describeMargin = ({
  priceCents,
  unitCostCents,
}: Pick<Item, 'priceCents' | 'unitCostCents'>) =>
  formatShare(priceCents - unitCostCents, priceCents)
