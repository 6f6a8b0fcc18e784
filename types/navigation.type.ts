import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ItemFields } from '@/schemas/item.schema'
import type { DayKey } from '@/types/period.type'
import type { StockAlert } from '@/types/stock.type'

export type TabParams = {
  Register: undefined
  Orders: undefined
  Menu: undefined
  Reports: undefined
  More: undefined
}

export type StackParams = {
  Setup: undefined
  Restore: { uri: string }
  CustomerMenu: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Checkout: undefined
  OrderDetail: { number: number }
  OrderForm: { number: number; action: 'edit' | 'repeat' } | undefined
  OrderPickup: { number: number }
  BakeList: undefined
  ItemForm: { id?: string; photoUri?: string; draft?: ItemFields }
  Categories: undefined
  StockHistory: { itemId: string }
  MenuScan: { photoUri?: string }
  Transactions: undefined
  SaleDetail: { number: number; stockAlerts?: StockAlert[] }
  SaleEdit: { number: number }
  Purchases: { day: DayKey } | undefined
  PurchaseForm: { id?: string; photoUri?: string }
  EndOfDay: undefined
  Summaries: undefined
  Summary: { day: DayKey }
  Settings: undefined
  ChangePin: undefined
}

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>

type PhotoScreen = 'ItemForm' | 'PurchaseForm' | 'MenuScan'

/** The screen that a photo is being taken for. */
export type PhotoErrand = {
  [Screen in PhotoScreen]: { screen: Screen; params: StackParams[Screen] }
}[PhotoScreen]

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
