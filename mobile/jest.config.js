const os = require('node:os');

const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@noble',
  'p-limit',
  'yocto-queue',
];

function phoneProject(platform) {
  const babelOptions = {
    configFile: `${__dirname}/babel.config.js`,
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    // Names the cache of transformed files, which is otherwise lost with each change here.
    id: `free-parking-map-${platform}`,
    preset: `jest-expo/${platform}`,
    transform: {
      '/node_modules/.*\\.[jt]sx?$': ['<rootDir>/testing/transformLibrary.js', babelOptions],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(node|android)\\.test\\.js$`],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Logic that is the same on every platform runs once, in plain Node.
const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.node.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!(@noble|p-limit|yocto-queue)/)'],
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(os.availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
  projects: [phoneProject('ios'), phoneProject('android'), nodeProject].map((project) => ({
    rootDir: __dirname,
    ...project,
  })),
};
