const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'p-limit',
  'yocto-queue',
];

function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${__dirname}/babel.config.js`,
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.js$'],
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
  transformIgnorePatterns: ['/node_modules/(?!(p-limit|yocto-queue)/)'],
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [phoneProject('ios'), phoneProject('android'), nodeProject].map((project) => ({
    rootDir: __dirname,
    ...project,
  })),
};
