import { useState } from 'react'

import { useRead } from '@/hooks/use-read'
import { useStayWhile } from '@/hooks/use-stay'
import { useWrite } from '@/hooks/use-write'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { useTill } from '@/providers/till-provider'
import { updateSettings } from '@/repositories/settings.repository'
import { Refusal } from '@/rules/refusal'
import { makeBackup } from '@/services/backup.service'
import { listExportYears, makeExport } from '@/services/export.service'

type ShareRequest = { kind: 'backup' } | { kind: 'export'; year: number | null }

export function useExportYears() {
  const { clock } = useDevice()
  return useRead({
    key: ['export-years'],
    topics: ['sales', 'purchases'],
    read: (db) => listExportYears(db, clock.now()),
  })
}

/** One write for both files, because share sheets must never overlap. */
export function useShareRecords() {
  const [making, setMaking] = useState<{
    kind: ShareRequest['kind']
    progress: number
  } | null>(null)
  const { unlockStore } = useTill()
  useStayWhile(making !== null)

  const { run, error } = useWrite(
    async (db, request: ShareRequest, device) => {
      const { kind } = request
      const onProgress = (progress: number) => setMaking({ kind, progress })
      onProgress(0)
      const file =
        kind === 'backup'
          ? makeBackup(db, device)
          : makeExport(db, { year: request.year, onProgress }, device)
      const uri = await file.finally(() => setMaking(null))
      if (unlockStore.getState().activeAt === null) throw new Refusal('locked')

      if (kind === 'export') return device.files.share(uri, 'application/zip')
      await device.files.share(uri, 'application/octet-stream')
      await updateSettings(db, { lastBackupAt: device.clock.now() })
    },
    { changes: ['settings'], failure: t('settings.shareFailed') },
  )

  return { share: run, making, error }
}
