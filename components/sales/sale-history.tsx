import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { Divider, Section } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { ValueRow } from '@/components/ui/value-row'
import { useToday } from '@/hooks/use-clock'
import { describeMove, differencesOf } from '@/rules/sale-history'
import type { SaleRecord } from '@/types/revision.type'
import { formatMoment } from '@/utils/format-date'
import { dotted } from '@/utils/text'

export function SaleHistory({ record }: { record: SaleRecord }) {
  const { t } = useTranslation()
  const today = useToday()
  const { sale, revisions } = record
  if (revisions.length === 0) return null

  return (
    <Section title={t('sales.history')}>
      {revisions.map((revision, index) => {
        const { kind, revisedAt, reason, saleBefore, stockMoved } = revision
        const after = revisions[index + 1]?.saleBefore ?? sale
        const rows = [
          ...differencesOf(saleBefore, after),
          ...stockMoved.map(describeMove),
        ]
        return (
          <Fragment key={revision.revision}>
            {index > 0 && <Divider />}
            <Text variant="title">
              {dotted(
                t(`sales.revised.${kind}`),
                formatMoment(revisedAt, today),
              )}
            </Text>
            {reason !== '' && <Text>{reason}</Text>}
            {rows.map((row, position) => (
              <ValueRow key={position} {...row} />
            ))}
            {stockMoved.length === 0 && (
              <Text tone="muted">{t('sales.noStockMoved')}</Text>
            )}
          </Fragment>
        )
      })}
    </Section>
  )
}
