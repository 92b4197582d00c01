const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const apiUrl = (process.env.API_URL || 'http://localhost:3000').replace(
  /\/+$/,
  '',
);

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  serializer: {
    // Set as the bundle is put together, which Metro never caches, so a changed
    // address always reaches src/services/apiAddress.js.
    getRunModuleStatement: id =>
      `globalThis.API_URL=${JSON.stringify(apiUrl)};` +
      `__r(${JSON.stringify(id)});`,
  },
  transformer: {
    getTransformOptions: (entries, options, ...rest) => {
      if (!options.dev && !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
        throw new Error(
          `A release build needs API_URL to be an https address, not ${apiUrl}`,
        );
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
});
