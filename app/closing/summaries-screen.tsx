import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/layout/list'
import { StackHeader } from '@/components/layout/stack-header'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { LinkRow } from '@/components/ui/link-row'
import { useToday } from '@/hooks/use-clock'
import { useSummaries } from '@/hooks/use-closing'
import type { ScreenProps } from '@/types/navigation.type'
import { formatDay } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

export function SummariesScreen({ navigation }: ScreenProps<'Summaries'>) {
  const { t } = useTranslation()
  const today = useToday()
  const query = useSummaries()
  return (
    <>
      <StackHeader title={t('closing.history.title')} />
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ day }) => day}
        renderItem={({
          item: { day, saleCount, wasteCostCents, revenueCents },
        }) => (
          <Card testID="summary-row" className="mb-2 py-2">
            <LinkRow
              title={formatDay(day, today)}
              detail={dotted(
                t('sales.count', { count: saleCount }),
                `${t('closing.waste.title')} ${formatMoney(wasteCostCents)}`,
              )}
              value={formatMoney(revenueCents)}
              onPress={() => navigation.navigate('Summary', { day })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="moon"
            title={t('closing.history.none.title')}
            body={t('closing.history.none.body')}
          />
        }
      />
    </>
  )
}
