import { alertIfRisky } from '@/features/alerts/risky-alert';
import {
  completePendingScan,
  insertPendingScan,
  recordObstacle,
} from '@/features/checks/scans.repository';
import { keepArrival } from '@/features/incoming/arrival.store';
import { usePreferences } from '@/features/preferences/preferences.store';
import { useSession } from '@/features/session/session.store';
import { whenBackInTouch } from '@/lib/connection';
import { reportError } from '@/lib/crash-reports';

import {
  deleteNote,
  hasSharedFolder,
  listNotes,
  readNote,
  shareToken,
  writeNote,
} from './shared-folder';

async function publishAccount() {
  const { token, user } = useSession.getState();
  writeNote('account', { userId: user?.id, preferences: usePreferences.getState() });
  await shareToken(token);
}

async function adoptScan(scan) {
  await insertPendingScan(scan);
  if (scan.status === 'complete') await completePendingScan(scan.id, scan);
  else if (scan.obstacle) await recordObstacle(scan.id, scan);
  await alertIfRisky(scan);
}

async function takeNotes(prefix, handle) {
  for (const name of listNotes().filter((one) => one.startsWith(prefix))) {
    const note = readNote(name);
    if (note) await handle(note);
    deleteNote(name);
  }
}

async function collect() {
  await takeNotes('scan-', adoptScan);
  await takeNotes('arrival', keepArrival);
}

/**
 * The app's side of the iOS share extension: keeps it signed in as the same person, and takes in
 * the scans that it made. Gives a way to stop.
 */
export function serveShareExtension() {
  if (!hasSharedFolder()) return undefined;

  let queue = Promise.resolve();
  const inTurn = (work) => () => {
    queue = queue.then(work).catch(reportError);
  };
  inTurn(publishAccount)();
  inTurn(collect)();
  const stoppers = [
    useSession.subscribe(inTurn(publishAccount)),
    usePreferences.subscribe(inTurn(publishAccount)),
    whenBackInTouch(inTurn(collect)),
  ];
  return () => stoppers.forEach((stop) => stop());
}
