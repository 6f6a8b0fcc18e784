const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** What the phone's bundler and the browser's have in common. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // A module runs when it is first used, so launch pays only for Register.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  return withNativeWind(config, {
    input: path.join(__dirname, 'app/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
