import type { Device } from '@/ports/device.port'
import type { Photo } from '@/types/photo.type'

type PhotoDevice = Pick<Device, 'photos' | 'crypto'>

/** A file left behind costs only space, so it never fails what was saved. */
export async function discardPhoto(
  { photos }: PhotoDevice,
  name: string | null,
) {
  if (name) await Promise.allSettled([photos.remove(name)])
}

async function keep({ photos, crypto }: PhotoDevice, photo: Photo | null) {
  if (!photo || 'name' in photo) return photo?.name ?? null
  const name = `${crypto.uuid()}.jpg`
  await photos.keep(photo.temporaryUri, name)
  return name
}

/** Saves a row with its photo. The old photo goes only once the row is in. */
export async function saveWithPhoto(
  device: PhotoDevice,
  { photo, oldName }: { photo: Photo | null; oldName: string | null },
  saveRow: (photoName: string | null) => Promise<void>,
) {
  const name = await keep(device, photo)
  let unused = name
  try {
    await saveRow(name)
    unused = oldName
  } finally {
    if (name !== oldName) await discardPhoto(device, unused)
  }
}
