import { useWrite } from '@/hooks/use-write'
import { t } from '@/i18n'
import { useTill } from '@/providers/till-provider'
import { chooseBackup, restoreBackup } from '@/services/backup.service'
import { eraseEverything, setUp } from '@/services/setup.service'

export function useSetUp() {
  const { unlockStore } = useTill()
  const setUpUnlocked: typeof setUp = async (...request) => {
    await setUp(...request)
    unlockStore.getState().actions.unlock()
  }
  return useWrite(setUpUnlocked, { changes: ['settings', 'pin'] })
}

export const useChooseBackup = () =>
  useWrite((_db, _input, device) => chooseBackup(device), {
    changes: [],
    failure: t('setup.restore.unreadable'),
  })

export function useRestoreBackup() {
  const { relaunch } = useTill()
  return useWrite(
    async (db, backup: { uri: string; pin: string }, device) => {
      await restoreBackup(backup, device)
      await db.close().finally(relaunch)
    },
    { changes: [], failure: t('setup.restore.failed') },
  )
}

export function useErase() {
  const { relaunch } = useTill()
  return useWrite(
    (db, _input, device) => eraseEverything(db, device).finally(relaunch),
    { changes: [], failure: t('pin.erase.failed') },
  )
}
