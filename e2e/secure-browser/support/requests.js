// What the fixture server received during the current test.
import { waitFor } from '@testing-library/react-native';

const received = () => [...global.fixtures.received].filter(({ path }) => path !== '/favicon.ico');

/** As 'GET /path'. */
export const requestsTo = (host) =>
  received()
    .filter((request) => request.host === host)
    .map(({ method, path }) => `${method} ${path}`);

export const requestsFor = (part) =>
  received().filter(({ path }) => path.split('?')[0].includes(part));

/** What pages said through `report()`. */
export const reports = () =>
  received()
    .filter(({ path }) => path.startsWith('/report?'))
    .map(({ path }) => new URLSearchParams(path.split('?')[1]).get('what'));

export const hearReports = (...expected) => waitFor(() => expect(reports()).toEqual(expected));
