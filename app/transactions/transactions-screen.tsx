import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DayRangeFields } from '@/components/form/date-field'
import { StackHeader } from '@/components/layout/stack-header'
import { SaleFilterChips } from '@/components/sales/sale-filter-chips'
import { SaleList } from '@/components/sales/sale-list'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { SearchField } from '@/components/ui/search-field'
import { useToday } from '@/hooks/use-clock'
import { spanOfDays } from '@/rules/period'
import type { DayRange } from '@/types/period.type'
import type { SaleFilter } from '@/types/sale-list.type'

export function TransactionsScreen() {
  const { t } = useTranslation()
  const today = useToday()
  const [search, setSearch] = useState('')
  const [chips, setChips] = useState<SaleFilter>({})
  const [range, setRange] = useState<DayRange | null>(null)
  const period = range ? spanOfDays(range.first, range.last) : undefined

  function showAll() {
    setSearch('')
    setChips({})
    setRange(null)
  }

  const empty =
    search || range || chips.mark || chips.method ? (
      <EmptyState icon="search" title={t('sales.noMatch')}>
        <Button label={t('sales.showAll')} onPress={showAll} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="file-text"
        title={t('sales.none.title')}
        body={t('sales.none.body')}
      />
    )

  return (
    <>
      <StackHeader
        title={t('sales.title')}
        action={
          <IconButton
            icon="calendar"
            fill={range ? 'primary' : 'chip'}
            label={t(range ? 'sales.anyDate' : 'sales.byDate')}
            onPress={() =>
              setRange(range ? null : { first: today, last: today })
            }
          />
        }
      >
        <SearchField
          label={t('sales.search')}
          className="mx-4"
          value={search}
          onChange={setSearch}
        />
        <SaleFilterChips filter={chips} onChange={setChips} />
        {range && <DayRangeFields range={range} onChange={setRange} />}
      </StackHeader>
      <SaleList filter={{ ...chips, search, period }} empty={empty} />
    </>
  )
}
