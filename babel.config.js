const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Given the version, Babel imports its newer helpers instead of copying them into every module.
      { enableBabelRuntime: babelRuntimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
