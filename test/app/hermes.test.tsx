import { button, openRegister, tap, text } from '@/test/support/phone-app'

// Alone in its file, since i18next remembers the first rules that it finds.
test('plurals are right without Intl.PluralRules, which Hermes lacks', async () => {
  delete Intl.PluralRules
  await openRegister()
  expect(text('0 items')).toBeOnTheScreen()
  expect(button('Held carts')).toBeOnTheScreen()
  await tap('Latte')
  expect(text('1 item')).toBeOnTheScreen()
  await tap('Croissant')
  expect(text('2 items')).toBeOnTheScreen()
})
