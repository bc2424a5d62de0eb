module.exports = {
  presets: ['babel-preset-expo'],
  // Exports compile to assignments instead of getters. See docs/bundle.md for what this assumes.
  assumptions: {
    constantReexports: true,
    enumerableModuleMeta: true,
    noIncompleteNsImportDetection: true,
  },
};
