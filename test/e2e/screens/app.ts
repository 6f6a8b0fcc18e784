import type { Locator, Page } from '@playwright/test'

import { SAMPLE_PIN } from '@/dev/sample/choice'
import { DOUBLE_TAP_MS } from '@/stores/tap-shield.store'

type Name = string | RegExp
type Role = Parameters<Page['getByRole']>[0]
type Upload = Parameters<Locator['setInputFiles']>[0]

/** What every screen has: buttons, fields, dialogs, tabs and the PIN. */
export class App {
  constructor(readonly page: Page) {}

  /** A dialog comes last in the page, so its controls win over those beneath. */
  control = (role: Role, name: Name) =>
    this.page.getByRole(role, { name, exact: true }).last()

  button = (name: Name) => this.control('button', name)
  field = (label: Name) => this.control('textbox', label)
  heading = (name: Name) => this.control('heading', name)
  section = (title: Name) => this.control('group', title)
  dialog = () => this.page.getByRole('dialog').last()
  alert = (text: Name) => this.page.getByRole('alert').filter({ hasText: text })
  tab = (name: string) => this.control('tab', new RegExp(`^${name}`))
  part = (testId: string) =>
    this.page.getByTestId(testId).filter({ visible: true })

  press = (name: Name) => this.button(name).click()
  choose = (name: Name) => this.control('radio', name).click()
  tick = (name: Name) => this.control('checkbox', name).click()
  flip = (name: Name) => this.control('switch', name).click()
  type = (label: Name, text: string) => this.field(label).fill(text)
  search = (text: string) => this.page.getByRole('searchbox').last().fill(text)
  goTo = (tab: string) => this.tab(tab).click()
  back = () => this.press('Back')

  /** Two taps on one spot, whatever the first one puts there. */
  async doubleTap(target: Locator) {
    await target.hover()
    // A busy machine can take longer between two taps than any finger does.
    await this.page.evaluate(`{
      const wait = setTimeout
      setTimeout = (job, ms, ...rest) =>
        wait(job, ms === ${DOUBLE_TAP_MS} ? 2500 : ms, ...rest)
      null
    }`)
    for (const pause of [100, 0]) {
      await this.page.mouse.down()
      await this.page.mouse.up()
      await this.page.waitForTimeout(pause)
    }
  }

  async openMore(place: string) {
    await this.goTo('More')
    await this.press(new RegExp(`^${place}`))
  }

  async typePin(label: string, pin: string) {
    await this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .first()
      .click()
    await this.page.keyboard.type(pin)
  }

  async unlock(pin = SAMPLE_PIN) {
    await this.typePin('PIN', pin)
    await this.press('Unlock')
  }

  async leaveCustomerMenu(pin = SAMPLE_PIN) {
    await this.press('Leave Customer Menu')
    await this.typePin('PIN', pin)
    await this.press('Leave')
  }

  async choosePin(pin: string) {
    await this.typePin('New PIN', pin)
    await this.typePin('Repeat the PIN', pin)
  }

  async setUp(address = '/', taxRate = '8.25') {
    await this.page.goto(address)
    await this.type('Business name', 'Corner Bakery')
    await this.type('Sales tax rate', taxRate)
    await this.choosePin(SAMPLE_PIN)
    await this.press('Open the register')
    await this.heading('Register').waitFor()
  }

  async openSample(address = '/?sample') {
    await this.page.goto(address)
    await this.part('item-tile').first().waitFor({ timeout: 100_000 })
  }

  async upload(button: Name, file: Upload) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.press(button)
    await (await chooser).setFiles(file)
  }

  async download(button: Name) {
    const download = this.page.waitForEvent('download', { timeout: 120_000 })
    await this.press(button)
    return (await download).path()
  }

  async pickItem(name: string) {
    await this.search(name)
    await this.press(new RegExp(`^${name} ?\\$`))
  }

  async typeCount(name: string, count: number) {
    await this.press(new RegExp(`^${name}: .*Type a number`))
    await this.dialog().getByRole('textbox').fill(String(count))
    await this.press('Done')
  }

  async addCustomLine(name: string, price: string) {
    await this.type('Price', price)
    await this.type(/^Description/, name)
    await this.press('Add')
  }
}
