const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('glb')
// The app's source is the workspace root, which Metro doesn't watch by itself.
config.watchFolders = [path.join(__dirname, '..')]
// An export has the address written into it, so another address needs another cache.
config.cacheVersion += process.env.EXPO_PUBLIC_LINK_SERVER ?? ''

module.exports = config
