import { useTranslation } from 'react-i18next'

import { LoadedOnce } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { SaleEditForm } from '@/components/sales/sale-edit-form'
import { useSaleRecord } from '@/hooks/use-sales'
import type { ScreenProps } from '@/types/navigation.type'

export function SaleEditScreen({ route }: ScreenProps<'SaleEdit'>) {
  const { t } = useTranslation()
  const { number } = route.params
  return (
    <>
      <StackHeader title={t('sales.edit.title', { number })} />
      <LoadedOnce query={useSaleRecord(number)}>
        {(record) => <SaleEditForm record={record} />}
      </LoadedOnce>
    </>
  )
}
