import { useTranslation } from 'react-i18next'

import { Divider } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import { lineTotal } from '@/rules/totals'
import {
  describeChange,
  describeLine,
  describePrice,
  taxLabel,
} from '@/rules/wording'
import type { Line, Totals } from '@/types/line.type'
import { formatMoney } from '@/utils/format-number'

interface TotalsRowsProps {
  totals: Totals
  /** What they were, to show how they change. */
  before?: Totals
}

export function TotalsRows({ totals, before = totals }: TotalsRowsProps) {
  const { t } = useTranslation()
  const show = (figure: keyof Totals) =>
    describeChange(formatMoney(before[figure]), formatMoney(totals[figure]))
  return (
    <>
      <ValueRow label={t('lines.subtotal')} value={show('subtotalCents')} />
      <ValueRow label={taxLabel(totals)} value={show('taxCents')} />
      <ValueRow isTotal label={t('lines.total')} value={show('totalCents')} />
    </>
  )
}

/** Lines that are only read, and what they come to. */
export function Bill({ lines, totals }: { lines: Line[]; totals: Totals }) {
  return (
    <>
      {lines.map((line, index) => (
        <ValueRow
          key={index}
          label={describeLine(line)}
          detail={describePrice(line)}
          value={formatMoney(lineTotal(line))}
        />
      ))}
      <Divider />
      <TotalsRows totals={totals} />
    </>
  )
}
