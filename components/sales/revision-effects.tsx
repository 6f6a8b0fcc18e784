import { useTranslation } from 'react-i18next'

import { TransferRows } from '@/components/sales/transfer-rows'
import { EitherOr } from '@/components/ui/option'
import { SwitchRow } from '@/components/ui/switch-row'
import { ValueRow } from '@/components/ui/value-row'
import { useMinute } from '@/hooks/use-clock'
import { useItems } from '@/hooks/use-items'
import { netPaid } from '@/rules/payments'
import { isFromEarlierDay, stockChangesFor } from '@/rules/revision'
import { describeMove } from '@/rules/sale-history'
import { movesAmong } from '@/rules/stock'
import type { Line } from '@/types/line.type'
import type { Transfer } from '@/types/payment.type'
import type { RevisionChoices, SaleRecord } from '@/types/revision.type'
import { formatMoney } from '@/utils/format-number'

interface EffectsProps {
  record: SaleRecord
  /** What the sale will hold afterwards. */
  lines: Line[]
  transfers: Transfer[]
  choices: RevisionChoices
  onChange: (choices: RevisionChoices) => void
}

function StockEffects({ record, lines, choices, onChange }: EffectsProps) {
  const { t } = useTranslation()
  const items = useItems()
  const movesWith = (writeBack: boolean) =>
    movesAmong(items, stockChangesFor(record, lines, writeBack))

  return (
    <>
      {movesWith(choices.writeBack).map((move, index) => (
        <ValueRow
          key={index}
          {...describeMove(move)}
          tone={move.after < 0 ? 'danger' : 'ink'}
        />
      ))}
      {movesWith(true).some(({ before, after }) => after > before) && (
        <SwitchRow
          label={t('sales.writeBack.label')}
          hint={t('sales.writeBack.hint')}
          value={choices.writeBack}
          onChange={(writeBack) => onChange({ ...choices, writeBack })}
        />
      )}
    </>
  )
}

function MoneyEffects({ record, transfers, choices, onChange }: EffectsProps) {
  const { t } = useTranslation()
  const isOld = isFromEarlierDay(record.sale, useMinute())
  const cents = netPaid(transfers)
  if (cents === 0) return null
  const way = cents > 0 ? 'collect' : 'giveBack'

  return (
    <>
      {isOld && (
        <EitherOr
          question={t('sales.money.question')}
          yes={t(`sales.money.${way}Now`, {
            amount: formatMoney(Math.abs(cents)),
          })}
          no={t('sales.money.recordOnly')}
          value={choices.moneyMovesNow}
          onChange={(moneyMovesNow) => onChange({ ...choices, moneyMovesNow })}
        />
      )}
      {choices.moneyMovesNow && <TransferRows transfers={transfers} />}
    </>
  )
}

/** What an edit or a void will do to stock and money, and the choices about it. */
export function RevisionEffects(props: EffectsProps) {
  return (
    <>
      <StockEffects {...props} />
      <MoneyEffects {...props} />
    </>
  )
}
