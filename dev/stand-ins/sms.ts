import type { Sms } from '@/ports/messaging.port'

const COMPOSER = `
  <form method="dialog" style="display: grid; gap: 12px; font: 14px system-ui">
    <strong></strong>
    <pre style="white-space: pre-wrap"></pre>
    <button style="padding: 12px; border: 1px solid; border-radius: 24px">
      Close composer
    </button>
  </form>`

/** Shows what the composer would get. `?sms=off` plays a device with none. */
export const sms: Sms = {
  isAvailable: async () =>
    new URLSearchParams(location.search).get('sms') !== 'off',

  compose: (phone, text) =>
    new Promise((resolve) => {
      const composer = document.createElement('dialog')
      composer.ariaLabel = 'Message composer'
      composer.style.cssText =
        'width: 320px; padding: 20px; border-radius: 16px'
      composer.innerHTML = COMPOSER
      composer.querySelector('strong')?.append(`To: ${phone}`)
      composer.querySelector('pre')?.append(text)
      composer.onclose = () => {
        composer.remove()
        resolve('unknown')
      }
      document.body.appendChild(composer).showModal()
    }),
}
