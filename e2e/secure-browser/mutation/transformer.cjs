const app = require('../../../mobile/test/support/transformer');

const guardOff = JSON.parse(process.env.GUARD_OFF);

/** The app's transformer, which is given one file without its guard. No file is changed. */
exports.createTransformer = (options) => {
  const babel = app.createTransformer(options);
  const mutating = (method) => (source, file, details) =>
    babel[method](file === guardOff.file ? guardOff.source : source, file, details);
  return { getCacheKey: mutating('getCacheKey'), process: mutating('process') };
};
