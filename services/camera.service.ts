import type { PhotoSource } from '@/ports/camera.port'
import type { Device } from '@/ports/device.port'
import type { Database } from '@/repositories/database'
import { getDraft, saveDraft } from '@/repositories/draft.repository'
import type { PhotoErrand } from '@/types/navigation.type'

const DRAFT = 'photo-errand'

/** Print has to stay about 16 pixels tall to be read. */
const MAX_WIDTH = { ItemForm: 1_000, PurchaseForm: 1_600, MenuScan: 2_000 }

/** Notes the errand first, as Android may close the app to run the camera. */
export async function takePhoto(
  db: Database,
  { source, errand }: { source: PhotoSource; errand: PhotoErrand },
  { camera }: Device,
) {
  await saveDraft(db, DRAFT, errand)
  try {
    return await camera.take(source, MAX_WIDTH[errand.screen])
  } finally {
    await saveDraft(db, DRAFT, null)
  }
}

/** An errand that was cut short, with its photo if that survived. */
export async function recoverPhotoErrand(db: Database, { camera }: Device) {
  const errand = await getDraft<PhotoErrand>(db, DRAFT)
  if (!errand) return null
  await saveDraft(db, DRAFT, null)
  const photo = await camera.recover(MAX_WIDTH[errand.screen]).catch(() => null)
  const photoUri = photo?.status === 'taken' ? photo.uri : undefined
  return { screen: errand.screen, params: { ...errand.params, photoUri } }
}
