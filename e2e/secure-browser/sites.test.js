// If a new model or rule moves one of these names, this says so before the other files puzzle you.
import { parseAddress, verdictFor } from '@engine';
import { judgeLink, siteOf } from '@engine/judge';

import * as SITES from './fixtures/sites.js';

test.each(Object.entries(SITES))(
  'the engine takes %s (%s) for what its name says',
  (name, host) => {
    const url = `https://${host}/parts/landing.html`;
    const { isFamiliar, isTenant } = siteOf(parseAddress(url));
    expect({
      isRisky: verdictFor(judgeLink(url).phishingScore) === 'risky',
      isFamiliar,
      isTenant,
    }).toEqual({
      isRisky: name.endsWith('RISKY'),
      isFamiliar: name === 'FAMILIAR',
      isTenant: name.endsWith('TENANT'),
    });
  },
);
