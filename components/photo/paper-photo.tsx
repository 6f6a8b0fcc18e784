import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Picture } from '@/components/ui/picture'

/** Stays above a form, to be scrolled, enlarged and read while correcting. */
export function PaperPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const [width, setWidth] = useState(0)
  const [aspectRatio, setAspectRatio] = useState(1)
  const [isLarge, setIsLarge] = useState(false)

  return (
    <View
      className="w-full max-w-2xl self-center border-y border-line bg-chip"
      style={{ height: height * (isLarge ? 0.5 : 0.24) }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <View style={{ aspectRatio, width: isLarge ? 2 * width : width }}>
            <Picture
              uri={uri}
              label={t('photo.title')}
              contentFit="contain"
              onLoad={({ source }) =>
                setAspectRatio(source.width / source.height)
              }
            />
          </View>
        </ScrollView>
      </ScrollView>
      <View className="absolute bottom-2 right-2">
        <IconButton
          icon={isLarge ? 'zoom-out' : 'zoom-in'}
          label={t(isLarge ? 'photo.shrink' : 'photo.enlarge')}
          onPress={() => setIsLarge(!isLarge)}
        />
      </View>
    </View>
  )
}
