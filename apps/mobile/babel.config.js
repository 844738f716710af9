const JEST_OPTIONS = {
  // The profile that Metro selects for Hermes. Without it, classes and async functions are compiled to ES5.
  unstable_transformProfile: 'hermes-stable',
  // Reanimated's mock calls worklets as ordinary functions.
  worklets: false,
  reanimated: false,
};

/** Jest evaluates all modules again for each test file, so packages and their inner modules load at first use. */
const JEST_CONFIG = {
  presets: [['babel-preset-expo', { ...JEST_OPTIONS, lazyImports: true }]],
  overrides: [{ test: /node_modules/, presets: [['babel-preset-expo', { ...JEST_OPTIONS, lazyImports: () => true }]] }],
};

module.exports = (api) => (api.env('test') ? JEST_CONFIG : { presets: ['babel-preset-expo'] });
