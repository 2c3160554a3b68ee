const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const {resolver, transformer} = config;

// SVG files become components, and the browser's SQLite is a WebAssembly file.
transformer.babelTransformerPath =
  require.resolve('react-native-svg-transformer/expo');
resolver.sourceExts.push('svg');
resolver.assetExts = [
  ...resolver.assetExts.filter(ext => ext !== 'svg'),
  'wasm',
];

config.cacheStores = ({FileStore}) => [
  new FileStore({root: path.join(__dirname, 'node_modules/.cache/metro')}),
];
// Build settings are written into compiled files, so they are part of their key.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
