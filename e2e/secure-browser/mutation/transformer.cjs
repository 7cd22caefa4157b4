const { createRequire } = require('node:module');

const fromMobile = createRequire(require.resolve('../../../mobile/package.json'));
const babelJest = fromMobile('babel-jest');

const { file, from, to } = JSON.parse(process.env.GUARD_OFF);

const mutate = (source, filename) => (filename === file ? source.replace(from, () => to) : source);

/** babel-jest, with one guard taken out of the source on its way in. No file is changed. */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const mutating =
    (method) =>
    (source, filename, ...rest) =>
      babel[method](mutate(source, filename), filename, ...rest);
  return { getCacheKey: mutating('getCacheKey'), process: mutating('process') };
};
