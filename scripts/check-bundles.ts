import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const ROOT = path.join(__dirname, '..')
const OUTPUT = path.join(ROOT, 'dist-phone')
const PLATFORMS = ['ios', 'android'] as const

type Platform = (typeof PLATFORMS)[number]

const NOT_SHIPPED =
  /^\/(dev|test|scripts)\/|\/node_modules\/(@?tesseract\.js[^/]*|sql\.js)\//

/** If these are not found, the paths are not in the form that is checked. */
const SHIPPED = ['/index.ts', '/app/root.tsx', '/lib/device/index.ts']

/** Any other Metro that starts meanwhile empties this, and nothing complains. */
const stylesOf = (platform: Platform) =>
  `/node_modules/react-native-css-interop/.cache/${platform}.js`

/** Hermes' compiler has no build for Linux on Arm. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64'

function exportBundles() {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT, '--source-maps'],
    ...(canCompile ? [] : ['--no-bytecode']),
  ]
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...options],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  )
}

const readJson = (file: string): unknown =>
  JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'))

/** The source text of each module in a bundle, by its path. */
function modulesOf(platform: Platform) {
  const { fileMetadata } = readJson('metadata.json') as {
    fileMetadata: Record<Platform, { bundle: string }>
  }
  const map = readJson(`${fileMetadata[platform].bundle}.map`) as {
    sources: string[]
    sourcesContent: (string | null)[]
  }
  return new Map(
    map.sources.map((source, index) => [
      source.replaceAll('\\', '/'),
      map.sourcesContent[index],
    ]),
  )
}

exportBundles()

for (const platform of PLATFORMS) {
  const modules = modulesOf(platform)
  const strays = [...modules.keys()].filter((name) => NOT_SHIPPED.test(name))
  const missing = [...SHIPPED, stylesOf(platform)].filter(
    (name) => !modules.get(name),
  )
  for (const name of strays) console.error(`${platform} holds ${name}`)
  for (const name of missing) console.error(`${platform} lacks ${name}`)
  if (strays.length + missing.length > 0) process.exitCode = 1
  else console.log(`${platform}: ${modules.size} modules, no stand-ins`)
}
