import { Directory, File, Paths } from 'expo-file-system'

import { deleteIfPresent, freshFile } from '@/lib/device/folders'
import type { PhotoStore } from '@/ports/photos.port'

const folder = () => new Directory(Paths.document, 'photos')

const fileOf = (name: string) => new File(folder(), name)

export const photos: PhotoStore = {
  keep: async (temporaryUri, name) =>
    new File(temporaryUri).copy(freshFile(folder(), name)),
  uri: (name) => fileOf(name).uri,
  read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
  write: async (name, bytes) => freshFile(folder(), name).write(bytes),
  remove: async (name) => deleteIfPresent(fileOf(name)),
  removeAll: async () => deleteIfPresent(folder()),
}
