import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import { useAdvanceOrder } from '@/hooks/use-orders'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { nextStep } from '@/rules/order'
import { DOUBLE_TAP_MS } from '@/stores/tap-shield.store'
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
  const [hasJustMoved, setHasJustMoved] = useState(false)

  useEffect(() => {
    if (!hasJustMoved) return
    const timer = setTimeout(() => setHasJustMoved(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [hasJustMoved])

  const takeStep = useCallback(
    (order: Order) => {
      const { number } = order
      const to = nextStep(order.status)
      if (to === 'completed') navigation.navigate('OrderPickup', { number })
      else if (to) {
        run({ number, to }, () => {
          setHasJustMoved(true)
          feedback.toast(t(`orders.moved.${to}`, { number }), 'done')
        })
      }
    },
    [feedback, navigation, run],
  )

  return { takeStep, isSettling: isPending || hasJustMoved }
}
