// Runs every suite, as jest.config.js does, but in few processes. together.js says why.
import path from 'node:path';

import config, { SAME_ON_BOTH } from './jest.config.js';

const SHARES = 2;

const sharesOf = (project) =>
  Array.from({ length: SHARES }, (_, index) => ({
    ...project,
    displayName: `${project.displayName} ${index + 1}`,
    testMatch: [path.join(import.meta.dirname, 'together.js')],
    globals: {
      SHARE: { index, count: SHARES, left: project.displayName === 'ios' ? [] : SAME_ON_BOTH },
    },
  }));

export default { ...config, projects: config.projects.flatMap(sharesOf) };
