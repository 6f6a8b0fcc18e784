import type { App } from '@/test/e2e/screens/app'

export class Register {
  constructor(private readonly app: App) {}

  total = () => this.app.part('cart-total')
  done = () => this.app.part('sale-done')
  tile = (name: string) =>
    this.app
      .part('item-tile')
      .filter({ has: this.app.page.getByText(name, { exact: true }) })

  async tap(...names: string[]) {
    for (const name of names) await this.tile(name).click()
  }

  async pay(choice = 'Card') {
    await this.app.press('Charge')
    await this.app.choose(choice)
    await this.app.press('Complete')
    await this.done().waitFor()
  }

  async sell(names: string[], choice?: string) {
    await this.tap(...names)
    await this.pay(choice)
  }
}
