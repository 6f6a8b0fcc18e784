import { useTranslation } from 'react-i18next'

import { useReceipt } from '@/components/message/use-receipt'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import type { Sale } from '@/types/sale.type'

export function ReceiptSection({ sale }: { sale: Sale }) {
  const { t } = useTranslation()
  const receipt = useReceipt(sale)
  return (
    <Section
      title={t('receipt.title')}
      aside={receipt.phone}
      className="flex-row flex-wrap"
    >
      <Button
        variant="outline"
        icon="message-circle"
        className="grow"
        label={t('receipt.text')}
        onPress={receipt.askForPhone}
      />
      <Button
        variant="outline"
        icon="copy"
        className="grow"
        label={t('receipt.copy')}
        onPress={receipt.copy}
      />
      {receipt.dialog}
    </Section>
  )
}
