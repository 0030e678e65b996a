const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('glb')
// An export has the address written into it, so another address needs another cache.
config.cacheVersion += process.env.EXPO_PUBLIC_LINK_SERVER ?? ''

module.exports = config
