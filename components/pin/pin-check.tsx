import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { EraseDialog } from '@/components/pin/erase-dialog'
import { PinForm, type PinFormProps } from '@/components/pin/pin-form'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useDisclosure } from '@/hooks/use-disclosure'
import { usePinState } from '@/hooks/use-pin'

interface PinCheckProps extends PinFormProps {
  /** Erasing is otherwise offered only when the PIN cannot be read. */
  offersErase?: boolean
}

/** Asks for the PIN, or says why it cannot be tried now. */
export function PinCheck({ offersErase, ...form }: PinCheckProps) {
  const { t } = useTranslation()
  const { state, secondsLeft, retry } = usePinState()
  const erasing = useDisclosure()
  const isUnreadable = state?.status === 'unreadable'
  const isRefused = isUnreadable || secondsLeft > 0

  // With no PIN field to take it, a covered form would keep the keyboard.
  useEffect(() => {
    if (isRefused) Keyboard.dismiss()
  }, [isRefused])

  return (
    <>
      {state?.status === 'ready' && (
        <PinForm triesLeft={state.triesLeft} {...form} />
      )}
      {secondsLeft > 0 && (
        <Banner
          tone="danger"
          isTicking
          message={t('pin.lockedOut', { count: secondsLeft })}
        />
      )}
      {isUnreadable && (
        <>
          <Banner tone="danger" message={t('pin.unreadable')} />
          <Button size="large" label={t('pin.retry')} onPress={retry} />
        </>
      )}
      {(offersErase || isUnreadable) && (
        <Button
          variant="link"
          className="self-center"
          label={t(isUnreadable ? 'pin.erase.offer' : 'pin.forgot')}
          onPress={erasing.open}
        />
      )}
      {erasing.isOpen && <EraseDialog onClose={erasing.close} />}
    </>
  )
}
