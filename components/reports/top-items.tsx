import { useTranslation } from 'react-i18next'

import { Section } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import type { ItemSales } from '@/types/report.type'
import { formatCount, formatMoney } from '@/utils/format-number'

export function TopItems({ items }: { items: ItemSales[] }) {
  const { t } = useTranslation()
  if (items.length === 0) return null
  return (
    <Section title={t('reports.topItems')} aside={t('reports.beforeTax')}>
      {items.map(({ name, qty, salesCents }, rank) => (
        <ValueRow
          key={rank}
          label={name}
          detail={t('reports.sold', { qty: formatCount(qty) })}
          value={formatMoney(salesCents)}
        />
      ))}
    </Section>
  )
}
