import { t } from '@/i18n'
import { balanceOf, orderTotals } from '@/rules/order-money'
import { changeOf } from '@/rules/payments'
import { lineTotal } from '@/rules/totals'
import { describeLine, taxLabel } from '@/rules/wording'
import type { Line, Totals } from '@/types/line.type'
import type { Order } from '@/types/order.type'
import type { Sale } from '@/types/sale.type'
import type { Settings } from '@/types/settings.type'
import { formatDateTime } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'

type Paragraph = (string | false | null)[]

const compose = (...paragraphs: Paragraph[]) =>
  paragraphs
    .map((rows) => rows.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')

const row = (label: string, cents: number) => `${label}: ${formatMoney(cents)}`

const bill = (lines: Line[], totals: Totals): Paragraph[] => [
  lines.map((line) => row(describeLine(line), lineTotal(line))),
  [
    row(t('lines.subtotal'), totals.subtotalCents),
    row(taxLabel(totals), totals.taxCents),
    row(t('lines.total'), totals.totalCents),
  ],
]

function howItWasPaid(sale: Sale): Paragraph {
  const { depositCents, method } = sale
  const counterCents = (sale.tenderedCents ?? sale.totalCents) - depositCents
  const changeCents = changeOf(sale)
  return [
    depositCents > 0 && row(t('orders.deposit'), depositCents),
    ...(depositCents > 0 && counterCents === 0
      ? []
      : [
          row(t(`common.method.${method}`), counterCents),
          changeCents !== null && row(t('checkout.change'), changeCents),
        ]),
  ]
}

export const receiptText = (sale: Sale, settings: Settings) =>
  compose(
    [
      settings.businessName,
      t('sales.numbered', { number: sale.number }),
      formatDateTime(sale.createdAt),
      sale.editedAt !== null &&
        t('receipt.edited', { at: formatDateTime(sale.editedAt) }),
      sale.status === 'voided' && t('receipt.voided'),
    ],
    ...bill(sale.lines, sale),
    sale.status === 'voided' ? [] : howItWasPaid(sale),
    [settings.receiptFooter],
  )

export const orderMessageKind = ({ status }: Order) =>
  status === 'ready' ? 'ready' : 'confirmation'

/** Staff's notes stay out of it, since they may not be meant for the customer. */
export function orderText(order: Order, { businessName, taxRate }: Settings) {
  const { customerName: name, number, depositCents } = order
  const balanceCents = balanceOf(order, taxRate)
  return compose(
    [
      businessName,
      t(`orders.message.${orderMessageKind(order)}`, { name, number }),
      `${t('orders.pickup')}: ${formatDateTime(order.pickupAt)}`,
    ],
    ...bill(order.lines, orderTotals(order, taxRate)),
    [
      depositCents > 0 && row(t('orders.paidSoFar'), depositCents),
      balanceCents > 0
        ? row(t('orders.balanceDue'), balanceCents)
        : t('orders.paidInFull'),
    ],
  )
}
