import { Directory, File, Paths } from 'expo-file-system'

/** What waits here for the share sheet is deleted on the next launch. */
export const outbox = () => new Directory(Paths.cache, 'outbox')

export function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete()
}

/** A place to write: its folder exists, and nothing is there yet. */
export function freshFile(folder: Directory, name: string) {
  folder.create({ intermediates: true, idempotent: true })
  const file = new File(folder, name)
  deleteIfPresent(file)
  return file
}
