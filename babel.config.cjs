module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(); a release keeps only the Paper components that it uses.
  plugins: api.env('test') ? ['dynamic-import-node'] : ['react-native-paper/babel'],
});
