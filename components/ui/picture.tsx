import { Image, type ImageProps } from 'expo-image'
import { StyleSheet } from 'react-native'

interface PictureProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  uri: string
  /** Left out when text beside the picture says the same. */
  label?: string
}

/** Fills its parent. */
export function Picture({ uri, label = '', ...props }: PictureProps) {
  return (
    <Image
      accessibilityLabel={label}
      recyclingKey={uri}
      source={uri}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  )
}
