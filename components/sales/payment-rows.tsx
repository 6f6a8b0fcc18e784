import { useTranslation } from 'react-i18next'

import { ValueRow } from '@/components/ui/value-row'
import { useToday } from '@/hooks/use-clock'
import type { Payment } from '@/types/payment.type'
import { formatMoment } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

export function PaymentRows({ payments }: { payments: Payment[] }) {
  const { t } = useTranslation()
  const today = useToday()
  return payments.map(({ id, kind, method, paidAt, amountCents }) => (
    <ValueRow
      key={id}
      label={dotted(t(`sales.payment.${kind}`), t(`common.method.${method}`))}
      detail={formatMoment(paidAt, today)}
      value={formatMoney(amountCents)}
      tone={amountCents < 0 ? 'danger' : 'ink'}
    />
  ))
}
