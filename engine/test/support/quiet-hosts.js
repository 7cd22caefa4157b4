import assert from 'node:assert/strict';
import { parseAddress } from '../../address/parse-address.js';
import { judgeLink } from '../../judge-link.js';
import { siteOf } from '../../sites/site-of.js';
import { UNKNOWN_FROM } from '../../verdict.js';

const QUIET_PATHS = ['/', '/about', '/history', '/library', '/news'];

const isQuiet = (host) =>
  !siteOf(parseAddress(`https://${host}/`)).isEstablished &&
  QUIET_PATHS.every((path) => judgeLink(`http://${host}${path}`).phishingScore < UNKNOWN_FROM);

const hosts = ['hillside', 'riverbend', 'lakeview', 'maplewood', 'oldtown', 'westbrook']
  .flatMap((place) => ['museum', 'choir', 'gardens'].map((what) => `${place}${what}`))
  .flatMap((name) => [`www.${name}.example`, `www.${name}.org`])
  .filter(isQuiet);
assert.ok(hosts.length >= 2, 'The model calls too few ordinary names Safe');

/**
 * Two unfamiliar sites that are Safe by their address, whichever model is in use. Only on such a
 * site does "never Safe" show that the evidence, and not the model, decided.
 */
export const [QUIET_HOST, OTHER_QUIET_HOST] = hosts;
