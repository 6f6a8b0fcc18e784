import { useTranslation } from 'react-i18next'

import { Divider, Section } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import type { ExpectedCash } from '@/types/report.type'
import { formatMoney } from '@/utils/format-number'

const PARTS = ['salesCents', 'depositsCents', 'givenBackCents'] as const

export function CashSection({ cash }: { cash: ExpectedCash }) {
  const { t } = useTranslation()
  return (
    <Section title={t('closing.cash.title')}>
      {PARTS.map((part) => (
        <ValueRow
          key={part}
          label={t(`closing.cash.${part}`)}
          value={formatMoney(cash[part])}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={t('closing.cash.expected')}
        detail={t('closing.cash.hint')}
        value={formatMoney(cash.totalCents)}
      />
    </Section>
  )
}
