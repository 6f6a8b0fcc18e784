import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { useAdvanceOrder } from '@/hooks/use-orders'
import { useSettling } from '@/hooks/use-settling'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { nextStep } from '@/rules/order'
import type { Order } from '@/types/order.type'

/**
 * Takes an order's next step. There is no way back from one, and it puts
 * another button under the finger, so the screen has to ignore touches for as
 * long as `isSettling`.
 */
export function useOrderStep() {
  const navigation = useNavigation()
  const { feedback } = useDevice()
  const { run, isPending } = useAdvanceOrder()
  const [lastMoved, setLastMoved] = useState<Order | null>(null)

  const takeStep = useCallback(
    (order: Order) => {
      const { number } = order
      const to = nextStep(order.status)
      if (to === 'completed') navigation.navigate('OrderPickup', { number })
      else if (to) {
        run({ number, to }, () => {
          setLastMoved(order)
          feedback.toast(t(`orders.moved.${to}`, { number }), 'done')
        })
      }
    },
    [feedback, navigation, run],
  )

  return { takeStep, isSettling: useSettling(lastMoved) || isPending }
}
