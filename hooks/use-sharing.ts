import { useState } from 'react'

import { useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { updateSettings } from '@/repositories/settings.repository'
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
    share: number
  } | null>(null)

  const { run, error } = useWrite(
    async (db, request: ShareRequest, device) => {
      const { kind } = request
      const onProgress = (share: number) => setMaking({ kind, share })
      onProgress(0)
      const file =
        kind === 'backup'
          ? makeBackup(db, device)
          : makeExport(db, { year: request.year, onProgress }, device)
      const uri = await file.finally(() => setMaking(null))

      if (kind === 'export') return device.files.share(uri, 'application/zip')
      await device.files.share(uri, 'application/octet-stream')
      await updateSettings(db, { lastBackupAt: device.clock.now() })
    },
    { changes: ['settings'], failure: t('settings.shareFailed') },
  )

  return { share: run, making, error }
}
