import { View } from 'react-native'

import { Picture } from '@/components/ui/picture'
import { Text } from '@/components/ui/text'
import { usePhotoUri } from '@/hooks/use-photo'
import { storedPhoto } from '@/rules/photo'
import type { Item } from '@/types/menu.type'
import { cn } from '@/utils/cn'

const initialsOf = (name: string) =>
  name
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase()

/** The item's photo, or its initials when it has none. */
export function ItemPhoto({
  item,
  className,
}: {
  item: Item
  className: string
}) {
  const uri = usePhotoUri(storedPhoto(item.photoName))
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center overflow-hidden rounded-xl bg-primary-soft',
        className,
      )}
    >
      {uri ? (
        <Picture uri={uri} />
      ) : (
        <Text variant="heading" tone="accent" allowFontScaling={false}>
          {initialsOf(item.name)}
        </Text>
      )}
    </View>
  )
}
