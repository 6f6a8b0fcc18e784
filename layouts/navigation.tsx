import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { usePalette } from '@/hooks/use-palette'
import { useAutoLock } from '@/hooks/use-unlock'
import { RootStack } from '@/layouts/root-stack'

export function Navigation() {
  const { page } = usePalette()
  useAutoLock()
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
    >
      <BottomSheetModalProvider>
        <SafeAreaView
          edges={['left', 'right']}
          style={{ flex: 1, backgroundColor: page }}
        >
          <RootStack />
        </SafeAreaView>
      </BottomSheetModalProvider>
    </NavigationContainer>
  )
}
