import type { ComponentType } from 'react'

import { EndOfDayScreen } from '@/app/closing/end-of-day-screen'
import { SummariesScreen } from '@/app/closing/summaries-screen'
import { SummaryScreen } from '@/app/closing/summary-screen'
import { CustomerMenuScreen } from '@/app/customer/customer-menu-screen'
import { CategoriesScreen } from '@/app/menu/categories-screen'
import { ItemFormScreen } from '@/app/menu/item-form-screen'
import { MenuScanScreen } from '@/app/menu/menu-scan-screen'
import { StockHistoryScreen } from '@/app/menu/stock-history-screen'
import { BakeListScreen } from '@/app/orders/bake-list-screen'
import { OrderDetailScreen } from '@/app/orders/order-detail-screen'
import { OrderFormScreen } from '@/app/orders/order-form-screen'
import { OrderPickupScreen } from '@/app/orders/order-pickup-screen'
import { PurchaseFormScreen } from '@/app/purchases/purchase-form-screen'
import { PurchasesScreen } from '@/app/purchases/purchases-screen'
import { CheckoutScreen } from '@/app/register/checkout-screen'
import { ChangePinScreen } from '@/app/settings/change-pin-screen'
import { SettingsScreen } from '@/app/settings/settings-screen'
import { RestoreScreen } from '@/app/setup/restore-screen'
import { SetupScreen } from '@/app/setup/setup-screen'
import { SaleDetailScreen } from '@/app/transactions/sale-detail-screen'
import { SaleEditScreen } from '@/app/transactions/sale-edit-screen'
import { TransactionsScreen } from '@/app/transactions/transactions-screen'
import { Tabs } from '@/layouts/tabs'
import type { ScreenProps, StackParams } from '@/types/navigation.type'

/** Each is behind a function, so its code runs only when it is first opened. */
export type Screens = {
  [Name in keyof StackParams]?: () => ComponentType<ScreenProps<Name>>
}

export const FIRST_RUN_SCREENS: Screens = {
  Setup: () => SetupScreen,
  Restore: () => RestoreScreen,
}

export const CUSTOMER_SCREENS: Screens = {
  CustomerMenu: () => CustomerMenuScreen,
}

export const STAFF_SCREENS: Screens = {
  Tabs: () => Tabs,
  Checkout: () => CheckoutScreen,
  OrderDetail: () => OrderDetailScreen,
  OrderForm: () => OrderFormScreen,
  OrderPickup: () => OrderPickupScreen,
  BakeList: () => BakeListScreen,
}

/** Behind the PIN. */
export const ADMIN_SCREENS: Screens = {
  ItemForm: () => ItemFormScreen,
  Categories: () => CategoriesScreen,
  StockHistory: () => StockHistoryScreen,
  MenuScan: () => MenuScanScreen,
  Transactions: () => TransactionsScreen,
  SaleDetail: () => SaleDetailScreen,
  SaleEdit: () => SaleEditScreen,
  Purchases: () => PurchasesScreen,
  PurchaseForm: () => PurchaseFormScreen,
  EndOfDay: () => EndOfDayScreen,
  Summaries: () => SummariesScreen,
  Summary: () => SummaryScreen,
  Settings: () => SettingsScreen,
  ChangePin: () => ChangePinScreen,
}
