import { useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import {
  deletePurchase,
  getPurchase,
  getSpending,
  savePurchase,
} from '@/repositories/purchase.repository'
import { discardPhoto, saveWithPhoto } from '@/services/photo.service'
import type { Period } from '@/types/period.type'
import type { Photo } from '@/types/photo.type'
import type { Purchase } from '@/types/purchase.type'

export const useSpending = (period: Period) =>
  useRead({
    key: ['spending', period],
    topics: ['purchases', 'closing', 'sales'],
    read: (db) => getSpending(db, period),
  })

export const usePurchase = (id: string) =>
  useRead({
    key: ['purchase', id],
    topics: ['purchases'],
    read: (db) => getPurchase(db, id),
  })

/** Its `photoName` is the one stored so far, and `photo` the one to have. */
export const useSavePurchase = () =>
  useWrite(
    (db, { photo, ...purchase }: Purchase & { photo: Photo | null }, device) =>
      saveWithPhoto(
        device,
        { photo, oldName: purchase.photoName },
        (photoName) => savePurchase(db, { ...purchase, photoName }),
      ),
    { changes: ['purchases'] },
  )

export const useDeletePurchase = () =>
  useWrite(
    async (db, { id, photoName }: Purchase, device) => {
      await deletePurchase(db, id)
      await discardPhoto(device, photoName)
    },
    { changes: ['purchases'] },
  )
