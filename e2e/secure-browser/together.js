// Loading the app takes as long as fifteen tests, and Jest does it for every file. So a whole run
// (jest.together.config.js) loads it once for each share of the suites.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const { index, count, left } = global.SHARE;
const sizeOf = (name) => statSync(path.join(__dirname, name)).size;

// Dealt out longest first, to and fro, so that the shares take about as long.
const shareOf = (place) => Math.min(place % (2 * count), 2 * count - 1 - (place % (2 * count)));
const suites = readdirSync(__dirname)
  .filter((name) => /\.test\.jsx?$/.test(name) && !left.includes(name))
  .sort((one, other) => sizeOf(other) - sizeOf(one))
  .filter((_, place) => shareOf(place) === index);

describe.each(suites)('%s', (name) => {
  require(`./${name}`);
});
