import { Directory, File, Paths } from 'expo-file-system'

import { deleteIfPresent, freshFile, outbox } from '@/lib/device/folders'
import { openConnection } from '@/lib/device/sql-connection'
import type { DatabaseFiles } from '@/ports/database.port'

/** Where expo-sqlite keeps its databases on both phones. */
const folder = () => new Directory(Paths.document, 'SQLite')

export const databases: DatabaseFiles = {
  open: (name) => openConnection(name),

  // expo-sqlite's own delete leaves the side files, with data in them.
  async remove(name) {
    for (const suffix of ['', '-wal', '-shm', '-journal']) {
      deleteIfPresent(new File(folder(), name + suffix))
    }
  },

  async toFile(name, fileName) {
    const file = freshFile(outbox(), fileName)
    await new File(folder(), name).move(file)
    return file.uri
  },

  fromFile: async (uri, name) => new File(uri).copy(freshFile(folder(), name)),
}
