import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite'

import { fileUri } from '@/dev/stand-ins/files'
import { openConnection } from '@/lib/device/sql-connection'
import type { DatabaseFiles } from '@/ports/database.port'

/** Real expo-sqlite. Only its files, which a browser hides, are stood in for. */
export const browserDatabases = (bakery: string): DatabaseFiles => ({
  open: (name) => openConnection(name, bakery),

  remove: (name) => deleteDatabaseAsync(name, bakery),

  async toFile(name, fileName) {
    const database = await openDatabaseAsync(name, {}, bakery)
    const bytes = await database.serializeAsync()
    await database.closeAsync()
    return fileUri([bytes], fileName)
  },

  async fromFile(uri, name) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer())
    const sourceDatabase = await deserializeDatabaseAsync(bytes)
    const destDatabase = await openDatabaseAsync(name, {}, bakery)
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase })
    } finally {
      await sourceDatabase.closeAsync()
      await destDatabase.closeAsync()
    }
  },
})
