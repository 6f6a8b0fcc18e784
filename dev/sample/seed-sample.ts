import { SETTINGS, type SampleSize } from '@/dev/sample/bakery'
import { writeHistory } from '@/dev/sample/history'
import { withScratch } from '@/dev/sample/scratch'
import type { DatabaseFiles } from '@/ports/database.port'
import { openDatabase, type Database } from '@/repositories/database'
import { createSettings } from '@/repositories/settings.repository'

/**
 * Fills an empty database with a bakery that has traded up to `now`. It is one
 * transaction, so a page that is reloaded halfway can simply seed again.
 */
export async function seedSample(
  databases: DatabaseFiles,
  size: SampleSize,
  now: number,
) {
  const db = await openDatabase({ databases, clock: { now: () => now } })
  try {
    await db.write(async (sql) => {
      const asOf = (at: number): Database => ({
        ...db,
        read: (job) => job(sql),
        write: (job) => job({ ...sql, now: at }),
      })
      await withScratch(sql, () => writeHistory({ sql, asOf }, size, now))
      // Last, since the settings are what says that a bakery is set up.
      await createSettings(asOf(now), SETTINGS)
    })
  } finally {
    await db.close()
  }
}
