const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native', '@react-native', '@react-navigation', '@gorhom', '@notifee', '@?firebase',
];

const PHONE_TESTS = '/test/phone/__tests__/';

const REACT_NATIVE = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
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

const UNIT = {
  ...REACT_NATIVE,
  displayName: 'unit',
  testMatch: ['**/__tests__/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', PHONE_TESTS],
};

const asPhone = (platform) => ({
  ...REACT_NATIVE,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  // A file named `*.android.test.js` or `*.ios.test.js` is for that platform alone.
  testRegex: `${PHONE_TESTS}\\w+(\\.${platform})?\\.test\\.js$`,
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/fakePhone.js'],
});

export default { projects: [UNIT, asPhone('ios'), asPhone('android')] };
