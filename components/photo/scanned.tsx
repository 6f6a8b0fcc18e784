import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Content } from '@/components/layout/content'
import { PaperPhoto } from '@/components/photo/paper-photo'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/hooks/use-palette'
import { usePhotoText } from '@/hooks/use-photo'

interface ScannedProps {
  photoUri: string
  /** Given no lines when the photo could not be read. */
  children: (lines: string[]) => ReactNode
}

/** Shows progress until a photo has been read. */
export function Scanned({ photoUri, children }: ScannedProps) {
  const { t } = useTranslation()
  const palette = usePalette()
  const lines = usePhotoText(photoUri)
  if (lines) return children(lines)

  return (
    <>
      <PaperPhoto uri={photoUri} />
      <Content>
        <View role="status" className="items-center gap-3 py-8">
          <ActivityIndicator aria-hidden size="large" color={palette.primary} />
          <Text variant="title">{t('photo.reading')}</Text>
        </View>
      </Content>
    </>
  )
}
