import { useTranslation } from 'react-i18next'

import { TransferRows } from '@/components/sales/transfer-rows'
import { EitherOr } from '@/components/ui/option'
import { SwitchRow } from '@/components/ui/switch-row'
import { ValueRow } from '@/components/ui/value-row'
import type { RevisionPlan } from '@/hooks/use-revision-plan'
import { netPaid } from '@/rules/payments'
import { describeMove } from '@/rules/sale-history'
import { formatMoney } from '@/utils/format-number'

export function StockEffects({ plan }: { plan: RevisionPlan }) {
  const { t } = useTranslation()
  return (
    <>
      {plan.stockMoves.map((move) => (
        <ValueRow
          key={move.itemId}
          {...describeMove(move)}
          tone={move.after < 0 ? 'danger' : 'ink'}
        />
      ))}
      {plan.canWriteBack && (
        <SwitchRow
          label={t('sales.writeBack.label')}
          hint={t('sales.writeBack.hint')}
          value={plan.choices.writeBack}
          onChange={plan.setWriteBack}
        />
      )}
    </>
  )
}

export function MoneyEffects({ plan }: { plan: RevisionPlan }) {
  const { t } = useTranslation()
  const { moneyMovesNow } = plan.choices
  const cents = netPaid(plan.transfers)
  return (
    <>
      {plan.asksAboutMoney && (
        <EitherOr
          question={t('sales.money.question')}
          yes={t(
            cents > 0 ? 'sales.money.collectNow' : 'sales.money.giveBackNow',
            {
              amount: formatMoney(Math.abs(cents)),
            },
          )}
          no={t('sales.money.recordOnly')}
          value={moneyMovesNow}
          onChange={plan.setMoneyMovesNow}
        />
      )}
      {moneyMovesNow && <TransferRows transfers={plan.transfers} />}
    </>
  )
}
