import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PagedList } from '@/components/layout/list'
import { SaleRow } from '@/components/sales/sale-row'
import { Divider, SectionLabel } from '@/components/ui/card'
import { useToday } from '@/hooks/use-clock'
import { useSaleList } from '@/hooks/use-sales'
import type { ListedSale, SaleFilter } from '@/types/sale-list.type'
import { cn } from '@/utils/cn'
import { formatDay } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

function DayLabel({
  day,
  isPartial,
}: Pick<ListedSale, 'day'> & { isPartial: boolean }) {
  const { t } = useTranslation()
  return (
    <SectionLabel
      title={formatDay(day.start, useToday())}
      aside={dotted(
        isPartial && t('sales.wholeDay'),
        t('sales.count', { count: day.saleCount }),
        formatMoney(day.revenueCents),
      )}
    />
  )
}

interface SaleListProps {
  filter: SaleFilter
  empty: ReactElement
  header?: ReactElement
}

/** Sales a page at a time, with each day's as one card. */
export function SaleList({ filter, empty, header }: SaleListProps) {
  const query = useSaleList(filter)
  const isPartial = !!(filter.search || filter.mark || filter.method)
  const dayAt = (index: number) => query.data?.[index]?.day.start

  return (
    <PagedList
      query={query}
      rows={query.data}
      subject={JSON.stringify(filter)}
      empty={empty}
      ListHeaderComponent={header}
      keyExtractor={(sale) => String(sale.number)}
      renderItem={({ item: sale, index }) => {
        const opensDay = dayAt(index - 1) !== sale.day.start
        const closesDay = dayAt(index + 1) !== sale.day.start
        return (
          <>
            {opensDay && <DayLabel day={sale.day} isPartial={isPartial} />}
            <View
              className={cn(
                'bg-card px-4',
                opensDay && 'rounded-t-2xl',
                closesDay && 'mb-3 rounded-b-2xl',
              )}
            >
              {!opensDay && <Divider />}
              <SaleRow sale={sale} />
            </View>
          </>
        )
      }}
    />
  )
}
