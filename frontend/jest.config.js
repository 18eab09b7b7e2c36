const path = require('node:path');

const packageDir = (name) => path.join(__dirname, '..', 'node_modules', name);

function project(platform) {
  const [ignored, ...rest] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(uuid|@shopify/flash-list|'), ...rest],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty.js',
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': `${packageDir('lucide-react-native')}/dist/cjs/icons/$1.js`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${packageDir('react-native-gesture-handler')}/src/components/ReanimatedSwipeable`,
    },
  };
}

// With a cold cache, the first test that starts the app compiles all of it.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 400_000 };
