import { StackActions, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useWrite } from '@/hooks/use-write'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { recoverPhotoErrand, takePhoto } from '@/services/camera.service'
import { readPhoto } from '@/services/scan.service'
import type { Photo } from '@/types/photo.type'

export const useTakePhoto = () =>
  useWrite(takePhoto, { changes: [], failure: t('photo.failed') })

/** Goes back to the form that was open if Android closed the app mid-photo. */
export function useResumePhotoErrand() {
  const navigation = useNavigation()
  const { run } = useWrite(
    (db, _input, device) => recoverPhotoErrand(db, device),
    { changes: [], failure: t('photo.failed') },
  )
  useEffect(() => {
    run(undefined, (errand) => {
      if (!errand) return
      navigation.dispatch(StackActions.push(errand.screen, errand.params))
    })
  }, [navigation, run])
}

export function usePhotoUri(photo: Photo | null) {
  const { photos } = useDevice()
  if (!photo) return null
  return 'name' in photo ? photos.uri(photo.name) : photo.temporaryUri
}

/** The rows printed in a photo, or undefined while they are being read. */
export function usePhotoText(photoUri: string) {
  const { ocr } = useDevice()
  return useQuery({
    queryKey: ['photo-text', photoUri],
    queryFn: () => readPhoto(ocr, photoUri),
    gcTime: 0,
  }).data
}
