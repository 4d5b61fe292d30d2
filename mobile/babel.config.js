module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Turns imports of react-native-paper into imports of the single parts that the date picker uses.
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: ['./test/support/importAsRequire.js'] },
    },
  };
};
