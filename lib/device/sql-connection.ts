import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection } from '@/ports/database.port'

// By default Android shares one handle between opens of a file, and closes it
// for all of them when any is garbage-collected.
const openAlone = (name: string, directory?: string) =>
  openDatabaseAsync(name, { useNewConnection: true }, directory)

export async function openConnection(
  name: string,
  directory?: string,
): Promise<SqlConnection> {
  const database = await openAlone(name, directory)
  return {
    exec: (script) => database.execAsync(script),
    all: (sql, params) => database.getAllAsync(sql, params),
    async run(sql, params) {
      await database.runAsync(sql, params)
    },
    async copyTo(copyName) {
      const destDatabase = await openAlone(copyName, directory)
      try {
        await backupDatabaseAsync({ sourceDatabase: database, destDatabase })
      } finally {
        await destDatabase.closeAsync()
      }
    },
    close: () => database.closeAsync(),
  }
}
