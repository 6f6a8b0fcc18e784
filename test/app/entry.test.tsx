import { render } from '@testing-library/react-native'
import { digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto'
import { getItemAsync, setItemAsync } from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'
import { AppRegistry } from 'react-native'

import { testDevice } from '@/test/stand-ins/test-device'
import {
  settle,
  setUpBakery,
  tap,
  text,
  unlock,
} from '@/test/support/phone-app'

jest.mock('@react-native-community/datetimepicker', () => ({}))

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  getRandomBytesAsync: jest.fn(),
  randomUUID: jest.fn(),
}))

function backNativeModules({ crypto, databases, secrets }) {
  openDatabaseAsync.mockImplementation(async (name) => {
    const { exec, all, run } = await databases.open(name)
    return { execAsync: exec, getAllAsync: all, runAsync: run }
  })
  getItemAsync.mockImplementation((key) => secrets.get(key))
  setItemAsync.mockImplementation((key, value) => secrets.set(key, value))
  digestStringAsync.mockImplementation((_, data) => crypto.sha256(data))
  getRandomBytesAsync.mockImplementation(async (size) => new Uint8Array(size))
  randomUUID.mockImplementation(crypto.uuid)
}

test('the phone’s entry opens on first run, and its adapters keep a PIN', async () => {
  backNativeModules(testDevice())
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  jest.requireActual('@/index')
  const [, getApp] = register.mock.calls.find(([name]) => name === 'main')
  const App = getApp()
  render(<App />)
  await settle()
  expect(text('Welcome to Crumbtill')).toBeOnTheScreen()

  await setUpBakery()
  await tap('Reports', 'Lock now')
  await unlock('1111')
  expect(text(/^Wrong PIN/)).toBeOnTheScreen()
  await unlock()
  expect(text('No sales in this period')).toBeOnTheScreen()
})
