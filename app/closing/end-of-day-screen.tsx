import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CashSection } from '@/components/closing/cash-section'
import { CloseDayFooter } from '@/components/closing/close-day-footer'
import { ClosedBanner } from '@/components/closing/closed-banner'
import { PrepNotes } from '@/components/closing/prep-notes'
import { WasteSection } from '@/components/closing/waste-section'
import { Content } from '@/components/layout/content'
import { Loaded } from '@/components/layout/loaded'
import { PeriodStepper } from '@/components/layout/period-stepper'
import { StackHeader } from '@/components/layout/stack-header'
import { TopItems } from '@/components/reports/top-items'
import { Section } from '@/components/ui/card'
import { Figure, FigureGrid } from '@/components/ui/figure'
import { IconButton } from '@/components/ui/icon-button'
import { LinkRow } from '@/components/ui/link-row'
import { useToday } from '@/hooks/use-clock'
import { useDayReview } from '@/hooks/use-closing'
import { describeLines } from '@/rules/wording'
import type { DayReview } from '@/types/closing.type'
import { formatCount, formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

const ITEMS_SHOWN = 5

function Day({ review }: { review: DayReview }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { day, report, ordersWithoutSale } = review

  return (
    <>
      <Content>
        <ClosedBanner review={review} />
        <FigureGrid>
          <Figure
            label={t('reports.revenue')}
            value={formatMoney(report.revenueCents)}
          />
          <Figure
            label={t('closing.sales')}
            value={formatCount(report.saleCount)}
          />
        </FigureGrid>
        <CashSection cash={review.cash} />
        {ordersWithoutSale.length > 0 && (
          <Section title={t('closing.withoutSale')}>
            {ordersWithoutSale.map(({ number, customerName, lines }) => (
              <LinkRow
                key={number}
                title={dotted(`#${number}`, customerName)}
                detail={describeLines(lines)}
                onPress={() => navigation.navigate('OrderDetail', { number })}
              />
            ))}
          </Section>
        )}
        <WasteSection review={review} />
        <PrepNotes review={review} />
        <TopItems items={report.topItems.slice(0, ITEMS_SHOWN)} />
      </Content>
      <CloseDayFooter
        review={review}
        onClosed={() => navigation.navigate('Summary', { day })}
      />
    </>
  )
}

export function EndOfDayScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [day, setDay] = useState(useToday())
  return (
    <>
      <StackHeader
        title={t('tabs.more.EndOfDay.title')}
        action={
          <IconButton
            icon="clock"
            label={t('closing.history.title')}
            onPress={() => navigation.navigate('Summaries')}
          />
        }
      >
        <PeriodStepper kind="day" day={day} onChange={setDay} />
      </StackHeader>
      <Loaded query={useDayReview(day)}>
        {(review) => <Day key={day} review={review} />}
      </Loaded>
    </>
  )
}
