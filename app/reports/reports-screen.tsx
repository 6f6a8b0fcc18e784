import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DayRangeFields } from '@/components/form/date-field'
import { PeriodStepper } from '@/components/layout/period-stepper'
import { TabHeader } from '@/components/layout/tab-header'
import { LockButton } from '@/components/pin/lock-button'
import { ReportFigures } from '@/components/reports/report-figures'
import { SaleList } from '@/components/sales/sale-list'
import { ChipChoice, ChipRow } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { useChosenDay } from '@/hooks/use-clock'
import { dayKeyOf, periodOf, spanOfDays } from '@/rules/period'

const KINDS = ['day', 'week', 'month', 'custom'] as const

export function ReportsScreen() {
  const { t } = useTranslation()
  const [kind, setKind] = useState<(typeof KINDS)[number]>('day')
  const [day, setDay] = useChosenDay()
  const [range, setRange] = useState({
    first: dayKeyOf(periodOf('month', day).start),
    last: day,
  })
  const period =
    kind === 'custom'
      ? spanOfDays(range.first, range.last)
      : periodOf(kind, day)

  return (
    <>
      <TabHeader title={t('tabs.Reports')} actions={<LockButton />}>
        <ChipRow>
          <ChipChoice
            values={KINDS}
            value={kind}
            labelOf={(value) => t(`reports.kind.${value}`)}
            onChange={setKind}
          />
        </ChipRow>
        {kind === 'custom' ? (
          <DayRangeFields range={range} onChange={setRange} />
        ) : (
          <PeriodStepper kind={kind} day={day} onChange={setDay} />
        )}
      </TabHeader>
      {period.start < period.end && (
        <SaleList
          filter={{ period }}
          header={<ReportFigures period={period} />}
          empty={<EmptyState icon="bar-chart-2" title={t('reports.none')} />}
        />
      )}
    </>
  )
}
