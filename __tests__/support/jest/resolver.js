const resolveForPhone = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** The phone presets' resolver, with the JavaScript build of the animation runtime. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, chosen) =>
      resolveForPhone(path, {
        ...chosen,
        defaultResolver: options.defaultResolver,
      }),
  });
