import type { Page } from '@playwright/test'

import { App } from '@/test/e2e/screens/app'
import { Menu } from '@/test/e2e/screens/menu'
import { Orders } from '@/test/e2e/screens/orders'
import { Register } from '@/test/e2e/screens/register'
import { Transactions } from '@/test/e2e/screens/transactions'

export function screensOf(page: Page) {
  const app = new App(page)
  return {
    app,
    menu: new Menu(app),
    orders: new Orders(app),
    register: new Register(app),
    transactions: new Transactions(app),
  }
}

export type Screens = ReturnType<typeof screensOf>
