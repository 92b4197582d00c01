const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { API_URL, GOOGLE_MAPS_API_KEY } = process.env;

// Read by src/services/apiAddress.js and src/components/StoreMap.js.
const settings = {
  apiUrl: (API_URL || 'http://localhost:8420').replace(/\/+$/, ''),
  hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
};

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  serializer: {
    // Metro caches transformed files but never this step, so a changed setting
    // always reaches the bundle.
    getRunModuleStatement: id =>
      `globalThis.buildSettings=${JSON.stringify(settings)};` +
      `__r(${JSON.stringify(id)});`,
  },
  transformer: {
    getTransformOptions: (entries, options) => {
      if (!options.dev && !/^https:\/\/[^\s/]\S*$/.test(settings.apiUrl)) {
        const problem = 'A release build needs API_URL to be an https address';
        throw new Error(`${problem}, not ${settings.apiUrl}`);
      }
      return defaults.transformer.getTransformOptions(entries, options);
    },
  },
});
