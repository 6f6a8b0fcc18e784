import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { MenuScreen } from '@/app/menu/menu-screen'
import { MoreScreen } from '@/app/more/more-screen'
import { OrdersScreen } from '@/app/orders/orders-screen'
import { RegisterScreen } from '@/app/register/register-screen'
import { ReportsScreen } from '@/app/reports/reports-screen'
import { TabBar } from '@/components/layout/tab-bar'
import { useResumePhotoErrand } from '@/hooks/use-photo'
import { adminLayout, openLayout } from '@/layouts/screen-frame'
import type { TabParams } from '@/types/navigation.type'

const Tab = createBottomTabNavigator<TabParams>()

export function Tabs() {
  useResumePhotoErrand()
  return (
    <Tab.Navigator
      screenLayout={openLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Register" getComponent={() => RegisterScreen} />
      <Tab.Screen name="Orders" getComponent={() => OrdersScreen} />
      <Tab.Group screenLayout={adminLayout}>
        <Tab.Screen name="Menu" getComponent={() => MenuScreen} />
        <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
      </Tab.Group>
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  )
}
