import Feather from '@expo/vector-icons/Feather'

import type { ColorName } from '@/constants/palette.constant'
import { usePalette } from '@/hooks/use-palette'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  tone?: ColorName
  size?: number
}

export function Icon({ name, tone = 'ink', size = 18 }: IconProps) {
  const palette = usePalette()
  return <Feather aria-hidden name={name} size={size} color={palette[tone]} />
}
