import { useWindowDimensions } from 'react-native'

/** Whether rows and figures have to be set tightly, as large text also needs. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < 375
}

/** Whether the cart has room to stand beside the grid. */
export const useIsWide = () => useWindowDimensions().width >= 768
