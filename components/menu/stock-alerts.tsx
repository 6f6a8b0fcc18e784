import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import type { StockAlert } from '@/types/stock.type'
import { formatCount } from '@/utils/format-number'

export function StockAlerts({ alerts }: { alerts: StockAlert[] }) {
  const { t } = useTranslation()
  const [dismissed, setDismissed] = useState<StockAlert[] | null>(null)
  if (dismissed === alerts) return null

  const describe = ({ level, name, stockCount }: StockAlert) =>
    t(`menu.alert.${level}`, { name, stock: formatCount(stockCount) })
  return (
    <Banner
      tone={
        alerts.some(({ level }) => level === 'negative') ? 'danger' : 'warning'
      }
      message={alerts.map(describe).join('\n')}
      onDismiss={() => setDismissed(alerts)}
    />
  )
}
