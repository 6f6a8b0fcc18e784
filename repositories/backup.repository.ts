import type { PhotoStore } from '@/ports/photos.port'
import type { Database } from '@/repositories/database'
import { BACKUP_ID } from '@/rules/backup'

// These work on a copy of the database, and hold one photo at a time.

export async function packBackup(copy: Database, photos: PhotoStore) {
  // A backup has to be one file, with nothing left in a write-ahead log.
  await copy.read((sql) => sql.exec('PRAGMA journal_mode = DELETE'))
  await copy.write(async (tx) => {
    await tx.exec(
      'CREATE TABLE photos (name TEXT PRIMARY KEY, bytes BLOB NOT NULL) STRICT',
    )
    const used = await tx.all<{ name: string }>(
      `SELECT photoName AS name FROM items WHERE photoName IS NOT NULL
       UNION SELECT photoName FROM purchases WHERE photoName IS NOT NULL`,
    )
    for (const { name } of used) {
      const bytes = await photos.read(name)
      if (bytes?.length) await tx.insert('photos', { name, bytes })
    }
    await tx.update('settings', { id: 1 }, { lastBackupAt: tx.now })
    await tx.exec(`PRAGMA application_id = ${BACKUP_ID}`)
  })
}

export const isSound = (copy: Database) =>
  copy.read(async (sql) => {
    const { quick_check } = await sql.one<{ quick_check: string }>(
      'PRAGMA quick_check(1)',
    )
    return quick_check === 'ok'
  })

export const unpackBackup = (copy: Database, photos: PhotoStore) =>
  copy.write(async (tx) => {
    // The file came from outside, so no name may lead out of the photo folder.
    const packed = await tx.all<{ name: string }>(
      `SELECT name FROM photos WHERE name NOT GLOB '*[^a-zA-Z0-9.-]*'`,
    )
    for (const { name } of packed) {
      const { bytes } = await tx.one<{ bytes: Uint8Array }>(
        'SELECT bytes FROM photos WHERE name = ?',
        name,
      )
      await photos.write(name, bytes)
    }
    await tx.exec('DROP TABLE photos; PRAGMA application_id = 0')
  })
