import '@expo/metro-runtime'

import { Toaster } from 'burnt/web'
import { registerRootComponent } from 'expo'

import { Root } from '@/app/root'
import { browserDevice } from '@/dev/browser-device'
import { chosenSample, SAMPLE_PIN } from '@/dev/sample/choice'

async function start() {
  const sample = chosenSample(location.search)
  const device = await browserDevice(sample ?? 'own')

  if (sample && !localStorage.getItem(`seeded.${sample}`)) {
    const notice = document.createElement('dialog')
    notice.textContent = `Filling the sample bakery. Its PIN is ${SAMPLE_PIN}.`
    notice.style.padding = '24px'
    document.body.appendChild(notice).showModal()
    const { installSample } = await import('@/dev/sample/install-sample')
    await installSample(device, sample)
    localStorage.setItem(`seeded.${sample}`, 'yes')
    notice.remove()
  }

  registerRootComponent(() => (
    <>
      <Root device={device} />
      <Toaster
        theme="system"
        position="top-center"
        toastOptions={{
          style: {
            pointerEvents: 'none',
            fontFamily: 'BeVietnamPro_500Medium',
          },
        }}
      />
    </>
  ))
}

void start()
