const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The bundled map: a tile archive and glyph ranges.
config.resolver.assetExts.push('pmtiles', 'pbf');

// Directories with many or frequently changing files, none of which the app imports.
config.resolver.blockList = [
  config.resolver.blockList,
  ['server', '.cache', 'test-results', 'screenshots'].map(
    (directory) => new RegExp(`^${path.join(__dirname, directory, path.sep).replace(/[^\w/]/g, '\\$&')}`),
  ),
].flat();

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
