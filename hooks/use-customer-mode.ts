import { useUnlockActions } from '@/hooks/use-unlock'
import { useWrite } from '@/hooks/use-write'
import { updateSettings } from '@/repositories/settings.repository'
import { Refusal } from '@/rules/refusal'
import { getPinState } from '@/services/pin.service'

/** Refused without a readable PIN, since there would be no way back out. */
export function useEnterCustomerMode() {
  const { lock } = useUnlockActions()
  return useWrite(
    async (db, _input, device) => {
      const { status } = await getPinState(device)
      if (status === 'unreadable') throw new Refusal('pinUnreadable')
      lock()
      await updateSettings(db, { customerMode: true })
    },
    { changes: ['settings'] },
  )
}
