const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native', '@react-native', '@react-navigation', '@gorhom', '@notifee', '@?firebase',
];

export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.cache/'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.(png|ttf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};
