// The lists give rows by file, under mobile/. A row holds a guard's name, its source text, that text
// with the guard off, and the test that must then fail, as 'PROJECT SUITE: words of its title'.
// The project is android or ios for a suite of this folder, or unit for one of mobile/test/browser.
import { POLICY_GUARDS } from './policy-guards.js';
import { WATCHING_GUARDS } from './watching-guards.js';

export const GUARDS = [POLICY_GUARDS, WATCHING_GUARDS]
  .flatMap(Object.entries)
  .flatMap(([file, rows]) =>
    rows.map(([name, from, to, test]) => {
      const [, project, suite, title] = /^(\w+) ([\w-]+): (.+)$/.exec(test);
      return { name, file, from, to, project, suite, title };
    }),
  );
