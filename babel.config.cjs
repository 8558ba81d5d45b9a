const isOurs = (file) => Boolean(file) && !file.includes('node_modules');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [{
    test: isOurs,
    plugins: [
      // In a library this would fill `process.env` in from the build machine. Tests bring settings of their own.
      !api.env('test') && 'module:react-native-dotenv',
      // Leaves out the rest of Paper, and the second copy of the icon font that comes with it.
      api.env('production') && 'react-native-paper/babel',
    ].filter(Boolean),
  }],
});
