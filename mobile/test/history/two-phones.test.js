// Two whole copies of the app's storage and sync, against one real server.
import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

import { startBackend } from '../support/backend';

const RUNS = Number(process.env.SYNC_RUNS ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function loadApp() {
  let app;
  jest.isolateModules(() => {
    app = {
      ...require('@engine'),
      ...require('@/features/account/account-settings'),
      ...require('@/features/account/leave-account'),
      ...require('@/features/checks/checks.service'),
      ...require('@/features/checks/run-scan'),
      ...require('@/features/checks/scans.repository'),
      ...require('@/features/history/deletions'),
      ...require('@/features/history/history-sync'),
      ...require('@/features/history/history.repository'),
      ...require('@/features/history/retention'),
      ...require('@/features/preferences/preferences.store'),
      ...require('@/features/session/session.store'),
    };
  });
  return app;
}

const apps = [loadApp(), loadApp()];
const realNow = Date.now;
let backend;
let clockAheadMs = 0;
let accounts = 0;

beforeAll(async () => {
  backend = await startBackend({ CHECKS_PER_MINUTE: '0' });
});
afterAll(() => {
  Date.now = realNow;
  backend.stop();
});

const ignoreServerTrouble = (error) => {
  if (error.name !== 'ApiError') throw error;
};

const shownOn = async ({ app, userId }) => (await app.listHistory(userId, { pages: 9 })).scans;
const idsOf = (scans) => scans.map((scan) => scan.id).sort();

async function withShownScan(phone, index, act) {
  const scans = await shownOn(phone);
  if (scans.length > 0) await act(scans[index % scans.length]);
}

function forget(phone, truth, ids) {
  for (const id of ids) {
    truth.kept.delete(id);
    phone.removed.add(id);
  }
}

const SETTINGS = {
  autoOpenSafe: [true, false],
  notifyUpdates: [true, false],
  language: ['en', 'ta', 'kn'],
};

/** What a person does on a phone, and what that means for the `truth`. */
const ACTIONS = {
  async check(phone, truth, number) {
    const { app, userId } = phone;
    const id = await app.startCheck(app.readInput(`https://site-${number % 4}.example/`), 'manual');
    const isRunning = (scan) => scan?.status === 'pending' && !scan.obstacle;
    do await sleep(2);
    while (isRunning(await app.findScan(userId, id)));
    truth.kept.add(id);
    truth.made.push(id);
  },
  remove: (phone, truth, number) =>
    withShownScan(phone, number, async (scan) => {
      await phone.app.queueDeletion(scan);
      forget(phone, truth, [scan.id]);
    }),
  swipeAndUndo: (phone, truth, number) =>
    withShownScan(phone, number, async (scan) => {
      const undo = await phone.app.deleteUndoably(scan, MINUTE_MS);
      await ACTIONS.sync(phone);
      await undo();
    }),
  async clearAll(phone, truth) {
    await phone.app.clearHistory(phone.userId);
    forget(phone, truth, truth.made);
  },
  async changeSetting(phone, truth, number) {
    const [name, values] = Object.entries(SETTINGS)[number % 3];
    const value = values[Math.floor(number / 3) % values.length];
    if (name === 'language') phone.app.chooseLanguage(value);
    else await phone.app.changeSettings(phone.userId, { [name]: value });
    await sleep(0);
    phone.chosen[name] = value;
  },
  async sendPending(phone) {
    const unanswered = (await shownOn(phone)).filter((scan) => scan.status !== 'complete');
    for (const scan of unanswered.reverse()) await phone.app.retryScan(scan);
  },
  async sync({ app, userId }) {
    for (const step of [app.syncSettings, app.applyRetention, app.syncHistory]) {
      await step(userId).catch(ignoreServerTrouble);
    }
  },
  async signOut(phone, truth) {
    truth.revoked.push(phone.app.useSession.getState().token);
    phone.stopWatching();
    await phone.app.signOut();
    await phone.app.finishSignOuts().catch(ignoreServerTrouble);
  },
};

async function signIn(phone) {
  const session = await backend.signIn(phone.email);
  await phone.app.beginSession(session);
  phone.userId = session.user.id;
  phone.stopWatching = phone.app.watchSettings(phone.userId, () => {});
}

/** A minute later, with the phone's own clock and connection. */
async function turnTo(phone, troubles = []) {
  clockAheadMs += MINUTE_MS;
  Date.now = () => realNow() + clockAheadMs + phone.clockErrorMs;
  await Promise.all([backend.putClockAhead(clockAheadMs), backend.disturb(...troubles)]);
}

async function play({ clockErrors, steps }) {
  const email = `person${(accounts += 1)}@example.com`;
  const truth = { made: [], kept: new Set(), revoked: [] };
  const phones = apps.map((app, index) => {
    app.usePreferences.setState({ language: 'en' });
    return { app, email, clockErrorMs: clockErrors[index], removed: new Set(), chosen: {} };
  });
  const isSignedIn = ({ app }) => app.useSession.getState().user?.email === email;
  const { token } = await backend.signIn(email);
  const ask = async (path, asWhom = token) => backend.call(asWhom, 'GET', path);
  await backend.call(token, 'PUT', '/me', { pushToken: 'in-use' });

  try {
    for (const { on, action, number, trouble } of steps) {
      const phone = phones[on];
      await turnTo(phone, trouble ? [trouble] : []);
      if (!isSignedIn(phone)) await signIn(phone);
      await ACTIONS[action](phone, truth, number);
      expect(idsOf(await shownOn(phone)).filter((id) => phone.removed.has(id))).toEqual([]);
    }

    // What a phone removed leaves the server even if nobody signs in there again.
    for (const phone of phones) {
      await turnTo(phone);
      await phone.app.finishSignOuts();
      if (isSignedIn(phone)) await ACTIONS.sync(phone);
      const onServer = idsOf((await ask('/scans')).body.scans);
      expect(onServer.filter((id) => phone.removed.has(id))).toEqual([]);
    }
    for (const revoked of truth.revoked) expect((await ask('/me', revoked)).status).toBe(401);

    for (const phone of [...phones, phones[0]]) {
      await turnTo(phone);
      if (!isSignedIn(phone)) await signIn(phone);
      await ACTIONS.sendPending(phone);
      await ACTIONS.sync(phone);
    }
    const kept = [...truth.kept].sort();
    const account = (await ask('/me')).body;
    expect(idsOf((await ask('/scans')).body.scans)).toEqual(kept);
    for (const phone of phones) {
      expect(idsOf(await shownOn(phone))).toEqual(kept);
      expect(phone.app.useSession.getState().user).toEqual(account);
      expect(phone.app.currentLanguage()).toBe(account.language);
    }
    for (const [name, [unchanged]] of Object.entries(SETTINGS)) {
      const chosen = phones.filter((one) => name in one.chosen).map((one) => one.chosen[name]);
      expect(chosen.length > 0 ? chosen : [unchanged]).toContain(account[name]);
    }
  } finally {
    for (const phone of phones) phone.stopWatching?.();
  }
}

const WEIGHTS = { check: 6, sync: 5, remove: 2, changeSetting: 3, sendPending: 2 };

const aStep = fc.record({
  on: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...Object.keys(ACTIONS).flatMap((action) => Array(WEIGHTS[action] ?? 1).fill(action)),
  ),
  number: fc.nat(17),
  trouble: fc.option(
    fc.record({
      fault: fc.constantFrom('cut', 'lost', 'broken'),
      after: fc.constantFrom(0, 0, 1, 2),
    }),
    { freq: 2 },
  ),
});
const aClockError = fc.constantFrom(0, 0, -DAY_MS, DAY_MS);

test('after anything, two phones agree, and nothing is lost, doubled or brought back', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        clockErrors: fc.tuple(aClockError, aClockError),
        steps: fc.array(aStep, { maxLength: 40, size: 'max' }),
      }),
      play,
    ),
    { numRuns: RUNS, seed: SEED, unbiased: true },
  ));
