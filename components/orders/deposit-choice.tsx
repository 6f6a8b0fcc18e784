import { useTranslation } from 'react-i18next'

import { EitherOr } from '@/components/ui/option'
import { formatMoney } from '@/utils/format-number'

interface DepositChoiceProps {
  depositCents: number
  isKept: boolean
  onChange: (isKept: boolean) => void
  returnLabel?: string
}

export function DepositChoice({
  depositCents,
  isKept,
  onChange,
  returnLabel,
}: DepositChoiceProps) {
  const { t } = useTranslation()
  return (
    <EitherOr
      question={t('orders.settle.question', {
        amount: formatMoney(depositCents),
      })}
      yes={returnLabel ?? t('orders.settle.return')}
      no={t('orders.settle.keep')}
      value={!isKept}
      onChange={(isReturned) => onChange(!isReturned)}
    />
  )
}
