import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, useWindowDimensions } from 'react-native'

import { Picture } from '@/components/ui/picture'

/** Stays above a form at full width, to be scrolled and read while correcting. */
export function PaperPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const [aspectRatio, setAspectRatio] = useState(1)
  const [isLarge, setIsLarge] = useState(false)
  return (
    <ScrollView
      className="w-full max-w-2xl shrink-0 grow-0 self-center border-y border-line bg-chip"
      style={{ height: height * (isLarge ? 0.55 : 0.2) }}
    >
      <Pressable
        role="button"
        aria-label={t('photo.enlarge')}
        aria-expanded={isLarge}
        style={{ aspectRatio }}
        onPress={() => setIsLarge(!isLarge)}
      >
        <Picture
          uri={uri}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Pressable>
    </ScrollView>
  )
}
