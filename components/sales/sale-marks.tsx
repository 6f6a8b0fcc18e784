import { useTranslation } from 'react-i18next'

import { Pill } from '@/components/ui/pill'
import type { Sale } from '@/types/sale.type'

interface SaleMarksProps {
  sale: Pick<Sale, 'status' | 'editedAt' | 'orderNumber'>
}

export function SaleMarks({ sale }: SaleMarksProps) {
  const { t } = useTranslation()
  return (
    <>
      {sale.orderNumber !== null && <Pill label={t('sales.fromOrder')} />}
      {sale.editedAt !== null && (
        <Pill tone="warning" label={t('sales.mark.edited')} />
      )}
      {sale.status === 'voided' && (
        <Pill tone="danger" label={t('sales.mark.voided')} />
      )}
    </>
  )
}
