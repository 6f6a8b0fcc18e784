import type { App } from '@/test/e2e/screens/app'

export const CROISSANT = {
  Name: 'Croissant',
  Price: '3.00',
  'Unit cost': '0.80',
  'Stock count': '10',
  'Low-stock alert at': '2',
}

export const LATTE = { Name: 'Latte', Price: '4.50' }

type Fields = Record<string, string>

export class Menu {
  constructor(private readonly app: App) {}

  row = (name: string) => this.app.part('item-row').filter({ hasText: name })

  async save(fields: Fields) {
    for (const [label, text] of Object.entries(fields)) {
      await this.app.type(label, text)
    }
    await this.app.press('Save item')
  }

  async add(...items: Fields[]) {
    await this.app.goTo('Menu')
    for (const fields of items) {
      await this.app.press('New item')
      await this.save(fields)
    }
    await this.app.goTo('Register')
  }

  async open(name: string) {
    await this.app.goTo('Menu')
    await this.app.press(new RegExp(`^${name} ?\\$`))
  }
}
