import { useEffect } from 'react'

import { useClock } from '@/hooks/use-clock'
import { useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { updateSettings } from '@/repositories/settings.repository'
import { getPinState, setPin, verifyPin } from '@/services/pin.service'

/** Whether a PIN can be tried now and, in a lockout, how long until it can. */
export function usePinState() {
  const device = useDevice()
  const { data: state, refetch } = useRead({
    key: ['pin'],
    topics: ['pin'],
    read: () => getPinState(device),
  })
  const secondsLeft = useClock((now) =>
    state?.status === 'lockedOut' ? Math.ceil((state.until - now) / 1_000) : 0,
  )
  // The secure store and the clock can both change behind the app's back.
  useEffect(() => void refetch(), [refetch, secondsLeft])

  return { state, secondsLeft, retry: () => void refetch() }
}

export const useVerifyPin = () =>
  useWrite(
    async (db, pin: string, device) => {
      const isRight = await verifyPin(device, pin)
      // Only a record: a full disk must not keep the owner out.
      const lastUnlockAt = device.clock.now()
      if (isRight)
        await Promise.allSettled([updateSettings(db, { lastUnlockAt })])
      return isRight
    },
    { changes: ['pin'], failure: t('pin.checkFailed') },
  )

export const useSetPin = () =>
  useWrite((_db, pin: string, device) => setPin(device, pin), {
    changes: ['pin'],
  })
