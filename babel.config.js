module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must run first, and the worklets plugin last.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
};
