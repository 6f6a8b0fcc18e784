import { useState } from 'react'

import { useMinute } from '@/hooks/use-clock'
import { useItems } from '@/hooks/use-items'
import {
  isFromEarlierDay,
  stockChangesFor,
  USUAL_CHOICES,
} from '@/rules/revision'
import { movesAmong } from '@/rules/stock'
import type { Line } from '@/types/line.type'
import type { Transfer } from '@/types/payment.type'
import type { SaleRecord } from '@/types/revision.type'

/** What an edit or a void will do to stock and money, and the choices about it. */
export function useRevisionPlan(
  record: SaleRecord,
  linesAfter: Line[],
  transfers: Transfer[],
) {
  const items = useItems()
  const now = useMinute()
  const [writeBack, setWriteBack] = useState(USUAL_CHOICES.writeBack)
  const [answer, setMoneyMovesNow] = useState<boolean | null>(null)

  const movesWith = (isOn: boolean) =>
    movesAmong(items, stockChangesFor(record, linesAfter, isOn))
  const asksAboutMoney =
    transfers.length > 0 && isFromEarlierDay(record.sale, now)

  return {
    choices: {
      writeBack,
      moneyMovesNow: answer ?? USUAL_CHOICES.moneyMovesNow,
    },
    stockMoves: movesWith(writeBack),
    canWriteBack: movesWith(true).some(({ before, after }) => after > before),
    setWriteBack,
    transfers,
    asksAboutMoney,
    awaitsAnswer: asksAboutMoney && answer === null,
    setMoneyMovesNow,
  }
}

export type RevisionPlan = ReturnType<typeof useRevisionPlan>
