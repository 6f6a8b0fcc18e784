import {
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import initSqlJs from 'sql.js'

import { Root } from '@/app/root'
import { setPin } from '@/services/pin.service'
import { testDevice } from '@/test/stand-ins/test-device'
import { openBakery } from '@/test/support/bakery'

export const OWNER_PIN = '2468'

const PRESSABLE = /^(button|tab|radio|checkbox|switch)$/

/** A write, the reads that it refreshes and the screen that it opens. */
const SETTLING_TURNS = 6

// Once SQLite has loaded, nothing in the app waits on real time.
beforeAll(() => initSqlJs())

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
})

afterEach(() => {
  jest.clearAllTimers()
})

const runTimers = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))

export async function settle() {
  for (let turn = 0; turn < SETTLING_TURNS; turn++) await runTimers(1)
}

export async function launch(device) {
  render(<Root device={device} />)
  await settle()
}

/** Kills the app and opens it again. */
export async function relaunch(device) {
  screen.unmount()
  await launch(device)
}

/** A phone on which the bakery has been set up, with the app closed. */
export async function aPhone(options = {}) {
  const device = testDevice()
  await setPin(device, OWNER_PIN)
  return { device, ...(await openBakery({ ...device, ...options })) }
}

export async function openRegister(options = {}) {
  const phone = await aPhone(options)
  await launch(phone.device)
  return phone
}

/** Moves the clock either way, and gives the app a tick in which to notice. */
export async function moveClock({ clock }, ms: number) {
  clock.advance(ms)
  await wait(1_000)
}

export async function wait(ms: number) {
  await runTimers(ms)
  await settle()
}

/** These three give null for what a user cannot see. */
export const text = (words: string | RegExp) =>
  screen.queryAllByText(words)[0] ?? null

export const field = (label: string) =>
  screen.queryAllByLabelText(label).find(({ type }) => type === 'TextInput') ??
  null

// A dialog's button comes after one of the same name on the screen behind it.
export const button = (name: string | RegExp) =>
  screen.queryAllByRole(PRESSABLE, { name }).at(-1) ?? null

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(button(name) ?? screen.getByRole(PRESSABLE, { name }))
    await settle()
  }
}

/** Gives a sheet the sizes that a phone would, without which it never closes. */
export async function openSheet(name: string) {
  await tap(name)
  const firstWith = (handler, component) =>
    screen.UNSAFE_getByType(component).findAll(({ props }) => props[handler])[0]
      .props[handler]
  const layout = { x: 0, y: 0, width: 390, height: 844 }
  act(() => {
    firstWith('onLayout', BottomSheetModalProvider)({ nativeEvent: { layout } })
    firstWith('onContentSizeChange', BottomSheetScrollView)(390, 300)
  })
  await wait(1_000)
}

export async function type(label: string, typed: string) {
  fireEvent(field(label), 'change')
  fireEvent.changeText(field(label), typed)
  await settle()
}

export async function typePin(pin: string, label = 'PIN') {
  const cells = screen.getAllByLabelText(label)
  for (const [index, digit] of [...pin].entries()) {
    fireEvent.changeText(cells[index], digit)
  }
  await settle()
}

export async function unlock(pin = OWNER_PIN) {
  await typePin(pin)
  await tap('Unlock')
}

export async function setUpBakery() {
  await type('Business name', 'Corner Bakery')
  await type('Sales tax rate', '8.25')
  await typePin(OWNER_PIN, 'New PIN')
  await typePin(OWNER_PIN, 'Repeat the PIN')
  await tap('Open the register')
}

export const cartTotal = () => screen.getByTestId('cart-total')

export const rowsOf = (db, table: string) =>
  db.read((sql) => sql.all(`SELECT * FROM ${table}`))

/** Makes matching statements fail, until the function it gives is called. */
export function failStatements({ databases }, pattern: RegExp) {
  databases.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full')
  }
  return () => {
    databases.beforeStatement = () => {}
  }
}
