import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Shielded } from '@/components/ui/shielded'
import { usePalette } from '@/hooks/use-palette'
import { useAutoLock } from '@/hooks/use-unlock'
import { RootStack } from '@/layouts/root-stack'
import { useTapShield } from '@/providers/tap-shield-provider'

export function Navigation() {
  const { page } = usePalette()
  const raiseShield = useTapShield(({ raise }) => raise)
  useAutoLock()
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      onStateChange={raiseShield}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
    >
      <Shielded>
        <BottomSheetModalProvider>
          <SafeAreaView
            edges={['left', 'right']}
            style={{ flex: 1, backgroundColor: page }}
          >
            <RootStack />
          </SafeAreaView>
        </BottomSheetModalProvider>
      </Shielded>
    </NavigationContainer>
  )
}
