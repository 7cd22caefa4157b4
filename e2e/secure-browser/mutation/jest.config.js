// The one project that mutate.js names in GUARD_OFF, with that guard turned off.
import path from 'node:path';

import app from '../../../mobile/jest.config.js';
import secureBrowser from '../jest.config.js';

const { project: name } = JSON.parse(process.env.GUARD_OFF);
const project = secureBrowser.projects.find(({ displayName }) => displayName === name) ?? app;
const mutating = ([pattern, [, options]]) => [
  pattern,
  [path.join(import.meta.dirname, 'transformer.cjs'), options],
];

export default {
  ...project,
  testTimeout: app.testTimeout,
  transform: Object.fromEntries(Object.entries(project.transform).map(mutating)),
};
