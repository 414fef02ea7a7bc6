require('tsx/cjs');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { assertReleaseSettings } = require('./config/release-settings');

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

// Metro asks for the transform options once for every bundle, whichever tool requested it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  const isPhoneRelease = !options.dev && ['ios', 'android'].includes(options.platform);
  if (isPhoneRelease) assertReleaseSettings(process.env, path.join(__dirname, 'assets/region'));
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
