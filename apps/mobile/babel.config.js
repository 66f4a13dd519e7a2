module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves Paper's unused components out of the bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
