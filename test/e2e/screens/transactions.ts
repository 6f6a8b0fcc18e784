import type { App } from '@/test/e2e/screens/app'

export class Transactions {
  constructor(private readonly app: App) {}

  rows = () => this.app.page.getByRole('button', { name: /^#\d/ })
  row = (number: number) => this.app.button(new RegExp(`^#${number} `))
  summary = () => this.app.part('sale-summary')
  preview = () => this.app.section('What will change')

  async open(number: number) {
    await this.app.openMore('Transactions')
    await this.row(number).click()
  }

  async voidOpenSale() {
    await this.app.press('Void sale')
    await this.app.dialog().getByRole('button', { name: 'Void sale' }).click()
    await this.summary().getByText('Voided').waitFor()
  }
}
