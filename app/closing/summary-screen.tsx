import { useTranslation } from 'react-i18next'

import { CloseDayFooter } from '@/components/closing/close-day-footer'
import { ClosedBanner } from '@/components/closing/closed-banner'
import { Content } from '@/components/layout/content'
import { Loaded } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { Section } from '@/components/ui/card'
import { Figure, FigureGrid } from '@/components/ui/figure'
import { Text } from '@/components/ui/text'
import { ValueRow } from '@/components/ui/value-row'
import { useDayReview } from '@/hooks/use-closing'
import { figuresOf, hasMovedSinceClosing } from '@/rules/closing'
import { describeLine } from '@/rules/wording'
import type { DailySummary, DayReview } from '@/types/closing.type'
import type { ScreenProps } from '@/types/navigation.type'
import { formatDate } from '@/utils/format-date'
import { formatCount, formatMoney } from '@/utils/format-number'

function SummaryFigures({ summary }: { summary: DailySummary }) {
  const { t } = useTranslation()
  return (
    <>
      <FigureGrid>
        <Figure
          label={t('reports.revenue')}
          value={formatMoney(summary.revenueCents)}
        />
      </FigureGrid>
      <FigureGrid>
        <Figure
          label={t('closing.sales')}
          value={formatCount(summary.saleCount)}
        />
        <Figure
          label={t('reports.itemsSold')}
          value={formatCount(summary.itemsSold)}
        />
        <Figure
          label={t('closing.cash.expected')}
          value={formatMoney(summary.cashExpectedCents)}
        />
        <Figure
          label={t('closing.waste.total')}
          value={formatMoney(summary.wasteCostCents)}
        />
      </FigureGrid>
      {summary.prepNotes !== '' && (
        <Section title={t('closing.prepNotes')}>
          <Text>{summary.prepNotes}</Text>
        </Section>
      )}
    </>
  )
}

/** Only while the entries are still those that the summary counted. */
function WasteCounted({ review }: { review: DayReview }) {
  const { t } = useTranslation()
  const { waste, summary } = review
  const isAsClosed =
    figuresOf(review).wasteCostCents === summary?.wasteCostCents
  if (waste.length === 0 || !isAsClosed) return null
  return (
    <Section title={t('closing.waste.title')}>
      {waste.map((entry) => (
        <ValueRow
          key={entry.id}
          label={describeLine(entry)}
          value={formatMoney(entry.costCents)}
        />
      ))}
    </Section>
  )
}

export function SummaryScreen({ route }: ScreenProps<'Summary'>) {
  const { day } = route.params
  return (
    <>
      <StackHeader title={formatDate(day)} />
      <Loaded query={useDayReview(day)}>
        {(review) => (
          <>
            <Content>
              <ClosedBanner review={review} />
              {review.summary && <SummaryFigures summary={review.summary} />}
              <WasteCounted review={review} />
            </Content>
            {hasMovedSinceClosing(review) && <CloseDayFooter review={review} />}
          </>
        )}
      </Loaded>
    </>
  )
}
