import { t } from '@/i18n'
import { describeChange } from '@/rules/wording'
import type { Line } from '@/types/line.type'
import type { Sale } from '@/types/sale.type'
import type { StockMove } from '@/types/stock.type'
import { formatCount, formatMoney } from '@/utils/format-number'
import { sumBy } from '@/utils/sum-by'

interface Difference {
  label: string
  value: string
}

const isSameLine = (a: Line, b: Line) =>
  a.name === b.name && a.unitPriceCents === b.unitPriceCents

const qtyOf = (line: Line) => (sale: Sale) =>
  String(sumBy(sale.lines, (sold) => (isSameLine(sold, line) ? sold.qty : 0)))

/** Each thing that differs between two versions of a sale. */
export function differencesOf(before: Sale, after: Sale): Difference[] {
  const lines = [...before.lines, ...after.lines].filter(
    (line, index, all) =>
      all.findIndex((one) => isSameLine(one, line)) === index,
  )
  const compare = (label: string, read: (sale: Sale) => string) =>
    read(before) === read(after)
      ? []
      : [{ label, value: describeChange(read(before), read(after)) }]

  return [
    ...lines.flatMap((line) => compare(line.name, qtyOf(line))),
    ...compare(t('lines.total'), (sale) => formatMoney(sale.totalCents)),
    ...compare(t('checkout.method'), (sale) =>
      t(`common.method.${sale.method}`),
    ),
    ...compare(t('sales.note'), (sale) => sale.note || t('sales.noNote')),
  ]
}

export const describeMove = ({
  name,
  before,
  after,
}: StockMove): Difference => ({
  label: t('sales.stockOf', { name }),
  value: describeChange(formatCount(before), formatCount(after)),
})
