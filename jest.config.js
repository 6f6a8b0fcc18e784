const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/no-styles.js',
  '^@/(.*)$': '<rootDir>/$1',
}

/**
 * Screens and adapters (`.test.tsx`) run once for each phone, unless the name
 * says which, as in `.android.test.tsx`.
 */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: [
    '**/*.test.tsx',
    '!**/*.{ios,android}.test.tsx',
    `**/*.${platform}.test.tsx`,
  ],
  moduleNameMapper,
  setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@gorhom|nativewind|burnt))',
    '/node_modules/(react-native-reanimated|react-native-worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
})

/** Rules, repositories and services (`.test.ts`) need no React Native. */
const logic = {
  displayName: 'logic',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
}

module.exports = {
  globalSetup: '<rootDir>/test/support/time-zone.js',
  testTimeout: 120_000,
  projects: [logic, phone('ios'), phone('android')],
}
