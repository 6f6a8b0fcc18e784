import { useColorScheme } from 'react-native'

import { PALETTE } from '@/constants/palette.constant'

/** For the few things that take a color and not a class. */
export const usePalette = () =>
  PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light']
