import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const runForJson = (program, command, env = {}) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve(`expo/bin/${program}`), ...command.split(' '), '--json'],
      {
        encoding: 'utf8',
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          ...env,
        },
      },
    ),
  )

/** The manifest and Info.plist, after every config plugin has run. */
function resolveConfig(variant) {
  const { android, ios } = runForJson('cli', 'config --type introspect', {
    APP_VARIANT: variant,
  })._internal.modResults
  const { manifest } = android.manifest
  const permissions = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort()
  return {
    asked: permissions(undefined),
    // Libraries bring their own, which only a removal keeps out of the build.
    removed: permissions('remove'),
    application: manifest.application[0],
    infoPlist: ios.infoPlist,
  }
}

describe('a release', () => {
  let release

  beforeAll(() => {
    release = resolveConfig('')
  })

  test('has no microphone, network or overlay on Android', () => {
    expect(release.removed).toEqual([
      'INTERNET',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ])
  })

  test('asks Android only for haptics, and the storage that old cameras need', () => {
    expect(release.asked).toEqual([
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('stays out of Android’s cloud backup and phone-to-phone transfer', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    })
  })

  test('explains the camera and photos on iOS, and has no microphone or Face ID', () => {
    const { infoPlist } = release
    expect(infoPlist.NSCameraUsageDescription).toMatch(/^Crumbtill uses/)
    expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch(/^Crumbtill uses/)
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription')
    expect(infoPlist).not.toHaveProperty('NSFaceIDUsageDescription')
  })

  test('stays upright on an iPhone, and turns with an iPad', () => {
    const { infoPlist } = release
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ])
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4)
  })

  test('answers no development link', () => {
    expect(JSON.stringify(release)).not.toContain('exp+crumbtill')
  })
})

test('a development build keeps the network, to load its code', () => {
  const development = resolveConfig('development')
  expect(development.asked).toContain('INTERNET')
  expect(development.removed).toEqual(['RECORD_AUDIO'])
  expect(JSON.stringify(development)).toContain('exp+crumbtill')
})

test('iOS builds the photo picker from source, with the Live Photo crash patched', () => {
  const { configuration } = runForJson(
    'autolinking',
    'resolve --platform apple',
  )
  expect(configuration.buildFromSource).toContain('expo-image-picker')
  expect(
    readFileSync(
      'node_modules/expo-image-picker/ios/MediaHandler.swift',
      'utf8',
    ),
  ).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider')
})
