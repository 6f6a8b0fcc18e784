const path = require('node:path')

const config = require('../metro.base')(__dirname)

config.watchFolders = [path.dirname(__dirname)]
config.resolver.assetExts.push('wasm')

module.exports = config
