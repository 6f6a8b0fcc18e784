import { View } from 'react-native'

import { Picture } from '@/components/ui/picture'
import { SOFT_FILLS } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { usePhotoUri } from '@/hooks/use-photo'
import { storedPhoto } from '@/rules/photo'
import type { Item } from '@/types/menu.type'
import { cn } from '@/utils/cn'
import { sumBy } from '@/utils/sum-by'

const TONES = ['accent', 'success', 'warning', 'danger', 'muted'] as const

/** "Rye loaf" gives RL and "Latte" La, each always in the same color. */
function monogramOf(name: string) {
  const [[first = '', second = ''] = '', [initial] = ''] = name.split(' ')
  const sum = sumBy([...name], (letter) => letter.charCodeAt(0))
  return {
    letters: first.toUpperCase() + (initial?.toUpperCase() ?? second),
    tone: TONES[sum % TONES.length] ?? 'accent',
  }
}

/** The item's photo, or its initials when it has none. */
export function ItemPhoto({
  item,
  className,
}: {
  item: Item
  className: string
}) {
  const uri = usePhotoUri(storedPhoto(item.photoName))
  const { letters, tone } = monogramOf(item.name)
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center overflow-hidden rounded-xl',
        SOFT_FILLS[uri ? 'accent' : tone],
        className,
      )}
    >
      {uri ? (
        <Picture uri={uri} />
      ) : (
        <Text variant="heading" tone={tone} allowFontScaling={false}>
          {letters}
        </Text>
      )}
    </View>
  )
}
