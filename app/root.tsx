import '@/app/global.css'

import { useFonts } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { Trouble } from '@/components/layout/trouble'
import { FONTS } from '@/constants/fonts.constant'
import { useLaunch } from '@/hooks/use-launch'
import { i18n, t } from '@/i18n'
import { Navigation } from '@/layouts/navigation'
import type { Device } from '@/ports/device.port'
import { DeviceProvider } from '@/providers/device-provider'
import { TapShieldProvider } from '@/providers/tap-shield-provider'
import { TillProvider } from '@/providers/till-provider'
import { explain } from '@/rules/refusal'

void preventAutoHideAsync()

function Launcher({ device }: { device: Device }) {
  const launch = useLaunch(device)
  const [hasFonts, fontError] = useFonts(FONTS)
  const isReady = launch.status !== 'opening' && (hasFonts || !!fontError)

  useEffect(() => {
    if (isReady) hide()
  }, [isReady])

  if (!isReady) return null
  if (launch.status === 'failed') {
    return (
      <Trouble
        title={t('common.launchFailed.title')}
        body={explain(launch.error, t('common.launchFailed.body'))}
        onRetry={launch.retry}
      />
    )
  }
  return (
    <TillProvider till={launch.till}>
      <TapShieldProvider>
        <Navigation />
      </TapShieldProvider>
    </TillProvider>
  )
}

/** The whole app, on whatever device an entry point hands it. */
export function Root({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceProvider value={device}>
              <Launcher device={device} />
              <StatusBar />
            </DeviceProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
