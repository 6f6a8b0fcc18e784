import { Directory, File, Paths } from 'expo-file-system'

import { deleteIfPresent, freshFile } from '@/lib/device/folders'
import type { PhotoStore } from '@/ports/photos.port'

const folder = () => new Directory(Paths.document, 'photos')

const fileOf = (name: string) => new File(folder(), name)

/** The picker and the resizer each leave a copy of every photo in the cache. */
const CACHES = ['ImagePicker', 'ImageManipulator']

export const photos: PhotoStore = {
  keep: async (temporaryUri, name) =>
    new File(temporaryUri).copy(freshFile(folder(), name)),
  uri: (name) => fileOf(name).uri,
  read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
  write: async (name, bytes) => freshFile(folder(), name).write(bytes),
  remove: async (name) => deleteIfPresent(fileOf(name)),
  async removeAll() {
    deleteIfPresent(folder())
    for (const name of CACHES) deleteIfPresent(new Directory(Paths.cache, name))
  },
}
