import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { LinkRow } from '@/components/ui/link-row'
import { Sheet } from '@/components/ui/sheet'
import { useTakePhoto } from '@/hooks/use-photo'
import type { PhotoSource } from '@/ports/camera.port'
import { useDevice } from '@/providers/device-provider'
import type { PhotoErrand } from '@/types/navigation.type'

interface PhotoPicker {
  title: string
  /** The screen and its draft, to come back to if the app is closed meanwhile. */
  getErrand: () => PhotoErrand
  onPhoto: (temporaryUri: string) => void
  onTypeInstead?: () => void
}

/** Lives in the screen, so that a photo still arrives if the sheet has closed. */
export function usePhotoPicker({
  title,
  getErrand,
  onPhoto,
  onTypeInstead,
}: PhotoPicker) {
  const { t } = useTranslation()
  const { camera } = useDevice()
  const takePhoto = useTakePhoto()
  const [step, setStep] = useState<'choosing' | 'denied' | null>(null)
  const close = () => setStep(null)

  const take = (source: PhotoSource) =>
    takePhoto.run({ source, errand: getErrand() }, (result) => {
      if (result.status === 'denied') setStep('denied')
      if (result.status !== 'taken') return
      close()
      onPhoto(result.uri)
    })

  const sheet = step && (
    <Sheet title={title} onClose={close}>
      <Banner
        message={step === 'denied' ? t('photo.denied') : takePhoto.error}
      />
      <LinkRow
        icon="camera"
        title={t('photo.camera')}
        onPress={() => take('camera')}
      />
      <LinkRow
        icon="image"
        title={t('photo.library')}
        onPress={() => take('library')}
      />
      {onTypeInstead && (
        <LinkRow
          icon="edit-3"
          title={t('photo.typeInstead')}
          onPress={onTypeInstead}
        />
      )}
      {step === 'denied' && (
        <LinkRow
          icon="settings"
          title={t('photo.openSettings')}
          onPress={() => void camera.openSettings()}
        />
      )}
    </Sheet>
  )

  return { open: () => setStep('choosing'), sheet }
}
