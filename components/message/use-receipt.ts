import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMessenger } from '@/components/message/use-messenger'
import { useSetReceiptPhone } from '@/hooks/use-sales'
import { useSettings } from '@/hooks/use-settings'
import { receiptText } from '@/rules/messages'
import { formatPhone } from '@/rules/phone'
import type { Sale } from '@/types/sale.type'

/** A messenger for a sale's receipt, which keeps the number with the sale. */
export function useReceipt(sale: Sale, typedPhone = '') {
  const { t } = useTranslation()
  const settings = useSettings()
  const savePhone = useSetReceiptPhone()
  const [newPhone, setNewPhone] = useState<string | null>(null)
  const phone = formatPhone(newPhone ?? sale.receiptPhone ?? typedPhone)

  const messenger = useMessenger({
    title: t('receipt.text'),
    text: receiptText(sale, settings),
    phone,
    onNewPhone(receiptPhone) {
      setNewPhone(receiptPhone)
      savePhone.run({ number: sale.number, receiptPhone })
    },
  })
  return { ...messenger, phone }
}
