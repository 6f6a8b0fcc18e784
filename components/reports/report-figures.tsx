import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { NotLoaded } from '@/components/layout/loaded'
import { PaymentPie } from '@/components/reports/payment-pie'
import { RevenueChart } from '@/components/reports/revenue-chart'
import { TopItems } from '@/components/reports/top-items'
import { Card } from '@/components/ui/card'
import { Figure, FigureGrid } from '@/components/ui/figure'
import { ValueRow } from '@/components/ui/value-row'
import { useReport } from '@/hooks/use-report'
import type { Period } from '@/types/period.type'
import { formatCount, formatMoney } from '@/utils/format-number'

export function ReportFigures({ period }: { period: Period }) {
  const { t } = useTranslation()
  const query = useReport(period)
  const report = query.data
  if (!report || query.isError) return <NotLoaded query={query} />
  const { revenueCents, taxCents, keptDepositsCents } = report

  return (
    <View testID="report" className="gap-3 pb-3">
      <FigureGrid>
        <Figure
          label={t('reports.revenue')}
          value={formatMoney(revenueCents)}
        />
        <Figure
          label={t('reports.itemsSold')}
          value={formatCount(report.itemsSold)}
        />
        <Figure
          label={t('reports.averageSale')}
          value={formatMoney(report.averageSaleCents)}
        />
        <Figure
          label={t('reports.saleCount')}
          value={formatCount(report.saleCount)}
        />
      </FigureGrid>
      <Card>
        <ValueRow
          label={t('reports.netSales')}
          value={formatMoney(report.netSalesCents)}
        />
        <ValueRow
          label={t('reports.taxCollected')}
          value={formatMoney(taxCents)}
        />
        {keptDepositsCents > 0 && (
          <ValueRow
            label={t('reports.depositsKept')}
            value={formatMoney(keptDepositsCents)}
          />
        )}
      </Card>
      {revenueCents > 0 && <RevenueChart {...report.chart} />}
      {revenueCents > 0 && <PaymentPie report={report} />}
      <TopItems items={report.topItems} />
    </View>
  )
}
