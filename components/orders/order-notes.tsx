import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

/** Hard to miss, since this is where the inscription and the allergy are. */
export function OrderNotes({ notes }: { notes: string }) {
  const { t } = useTranslation()
  if (notes === '') return null
  return (
    <Card className="gap-1 bg-warning-soft">
      <Text variant="label" tone="warning">
        {t('orders.notes')}
      </Text>
      <Text variant="title" tone="warning" className="font-medium">
        {notes}
      </Text>
    </Card>
  )
}
