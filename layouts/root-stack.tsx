import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import { useStoredSettings } from '@/hooks/use-settings'
import {
  ADMIN_SCREENS,
  CUSTOMER_SCREENS,
  FIRST_RUN_SCREENS,
  STAFF_SCREENS,
  type Screens,
} from '@/layouts/routes'
import { adminLayout, openLayout } from '@/layouts/screen-frame'
import type { Settings } from '@/types/settings.type'

const Stack = createNativeStackNavigator()

const routesOf = (screens: Screens) =>
  Object.entries(screens).map(([name, getScreen]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getScreen as () => ComponentType}
    />
  ))

/** Only these routes exist, so no gesture or Back can reach any other. */
function routesFor(settings: Settings | null) {
  if (!settings) return routesOf(FIRST_RUN_SCREENS)
  if (settings.customerMode) return routesOf(CUSTOMER_SCREENS)
  return (
    <>
      {routesOf(STAFF_SCREENS)}
      <Stack.Group screenLayout={adminLayout}>
        {routesOf(ADMIN_SCREENS)}
      </Stack.Group>
    </>
  )
}

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={openLayout}
      screenOptions={{ headerShown: false }}
    >
      {routesFor(useStoredSettings())}
    </Stack.Navigator>
  )
}
