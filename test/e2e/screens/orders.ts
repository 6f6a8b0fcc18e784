import type { App } from '@/test/e2e/screens/app'

export class Orders {
  constructor(private readonly app: App) {}

  cards = () => this.app.part('order-card')
  card = (customer: string) =>
    this.cards().filter({ hasText: customer }).first()
  money = () => this.app.part('order-money')
  open = (customer: string) => this.card(customer).getByText(customer).click()

  async start(customer: string) {
    await this.app.goTo('Pre-orders')
    await this.app.press('New pre-order')
    await this.app.type('Customer name', customer)
  }

  async addItem(name: string) {
    await this.app.press('Add an item')
    await this.app.pickItem(name)
  }

  async save() {
    await this.app.press('Save order')
    await this.money().waitFor()
  }

  /** An $80.00 cake with $40.00 cash down, left open on its detail screen. */
  async bookCake(customer: string) {
    await this.start(customer)
    await this.app.type('Phone (optional)', '212 555 0147')
    await this.app.press('Custom item')
    await this.app.addCustomLine('Lemon layer cake', '80')
    await this.app.type('Notes', 'Write “Happy 40th”. No nuts.')
    await this.app.type('Deposit (optional)', '40')
    await this.app.choose('Cash')
    await this.save()
  }

  async makeReady() {
    await this.app.press('Confirm')
    await this.app.press('Mark ready')
  }
}
