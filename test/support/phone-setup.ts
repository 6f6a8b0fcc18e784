import 'react-native-gesture-handler/jestSetup'

import { format } from 'node:util'

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
)

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)

jest.mock('burnt', () => ({ toast: jest.fn() }))

// Metro bundles its source. In its CommonJS build, a worklet captures the whole
// of react-native.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
)

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  }
})

/** A sheet looks for its native scroll view, and Jest has none. */
const EXPECTED = "Couldn't find the scrollable node handle id!"

let logs

beforeEach(() => {
  logs = ['error', 'warn'].map((level) =>
    jest.spyOn(console, level).mockImplementation(() => {}),
  )
})

// A test that expects an error checks it, and then clears the mock.
afterEach(() => {
  const logged = logs
    .flatMap((log) => log.mock.calls)
    .map((call) => format(...call))
  for (const log of logs) log.mockRestore()
  expect(logged.filter((message) => message !== EXPECTED)).toEqual([])
})
