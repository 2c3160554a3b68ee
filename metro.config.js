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
// The server's address is written into compiled files, so it is part of their key.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
