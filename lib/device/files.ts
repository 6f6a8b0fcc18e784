import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deleteIfPresent, freshFile, outbox } from '@/lib/device/folders'
import type { Files } from '@/ports/files.port'

export const files: Files = {
  create(fileName) {
    const file = freshFile(outbox(), fileName)
    file.create()
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      finish: () => file.uri,
    }
  },

  share: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async choose(headLength) {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    if (!assets?.[0]) return null
    const file = new File(assets[0].uri)
    const handle = file.open(FileMode.ReadOnly)
    try {
      const head = handle.readBytes(Math.min(headLength, file.size))
      return { uri: file.uri, size: file.size, head }
    } finally {
      handle.close()
    }
  },

  async clear() {
    deleteIfPresent(outbox())
    deleteIfPresent(new Directory(Paths.cache, 'DocumentPicker'))
  },
}
