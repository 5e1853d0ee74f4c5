// Jest's transformer for the libraries that ship uncompiled. Babel takes over a minute a platform
// for them, so it gets only React Native's Flow, which esbuild cannot read.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const FLOW = /@flow\b/;
// Android's picker reads a `const` too early, which works only because Babel makes it a `var`.
const NEEDS_BABEL = /PickerAndroid/;
const TOOLS = [
  readFileSync(__filename, 'utf8'),
  readFileSync(require.resolve('../babel.config.js'), 'utf8'),
  require('babel-preset-expo/package.json').version,
  esbuild.version,
];

exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  const { caller } = babelOptions;
  return {
    // Holds no absolute path, so that every checkout on a machine shares one cache.
    getCacheKey: (source, file) =>
      createHash('sha1')
        .update(
          [...TOOLS, JSON.stringify(caller), path.relative(__dirname, file), source].join('\0'),
        )
        .digest('hex'),

    process(source, file, options) {
      if (FLOW.test(source) || NEEDS_BABEL.test(file)) return babel.process(source, file, options);
      const { code } = esbuild.transformSync(source, {
        loader: path.extname(file).slice(1).replace(/^js$/, 'jsx'),
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(caller.platform) },
      });
      return { code };
    },
  };
};
