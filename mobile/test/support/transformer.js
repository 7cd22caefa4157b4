const babelJest = require('babel-jest');

/**
 * babel-jest, whose cache is kept apart for each Jest configuration. Only Babel's own options change
 * its output, so here the app's and the secure browser's suites compile React Native once for all.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    process: babel.process,
    getCacheKey: (source, file, details) =>
      babel.getCacheKey(source, file, { ...details, configString: '' }),
  };
};
