import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  '/snap/bin/chromium',
]

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => NAMES.map((name) => join(folder, name)))
  const found = [...onPath, ...USUAL_PLACES].find((path) => existsSync(path))
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH.')
  return found
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
}
