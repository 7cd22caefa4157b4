import browser from './browser.js';
import check from './check.js';
import common from './common.js';
import incoming from './incoming.js';
import records from './records.js';

export default { ...browser, ...check, ...common, ...incoming, ...records };
