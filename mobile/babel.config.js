module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Turns imports of react-native-paper into imports of the single parts that the date picker uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
