import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { errorText, parseAddress, readInput, reasonText } from '../../engine/index.js';
import { withEvidence } from '../../engine/judge.js';
import { notSignedIn, Refusal } from '../http/refusal.js';
import { checksPerUser, spend } from '../limits/rate-limits.js';
import { findScanRow, saveScanRow } from './history.js';
import { readPhoneTime } from './phone-time.js';
import { isTombstone, toRow, toScan } from './scan-rows.js';

const READINGS = {
  url: { entry: 'link', mismatch: 'invalid-link' },
  email: { entry: 'email', mismatch: 'invalid-email' },
};

function readTarget({ target, type, language }) {
  const { entry, mismatch } = READINGS[type];
  const input = readInput(target, entry);
  if (input.type === type) return input.target;
  const error = input.error ?? mismatch;
  throw new Refusal(400, error, errorText(error, language));
}

function domainOf({ type, target }, finalUrl) {
  const judged = type === 'email' ? `https://${target.split('@').at(-1)}` : (finalUrl ?? target);
  return parseAddress(judged)?.domain ?? null;
}

async function judgeAndSave({ db, analyser, settings }, userId, check) {
  const { time: createdAt, atLatest } = readPhoneTime(check.createdAt, check.sentAt);
  const retryAfter = await spend(db, checksPerUser(settings.checksPerMinute), userId);
  if (retryAfter) {
    const message = `The limit is ${settings.checksPerMinute} checks a minute. Try again in ${retryAfter} s.`;
    throw new Refusal(429, 'too-many-checks', message, { retryAfter });
  }
  const { id = randomUUID(), type, target, language, evidence } = check;
  // The analyser only decides by the evidence what not to request. It is scored here, so that
  // nothing which the analyser remembers can pass it to another check.
  const analysed = await analyser.analyse({ type, target, userId, evidence });
  const judgement = withEvidence(analysed, evidence);
  const { reasonKey, reasonValues, finalUrl } = judgement;
  const row = toRow(check, judgement, {
    userId,
    id,
    domain: domainOf(check, finalUrl),
    // A reason may quote a page, and PostgreSQL refuses text that holds a zero byte.
    reason: reasonText(reasonKey, reasonValues, language).replaceAll('\0', ''),
    createdAt,
    completedAt: Date.now(),
  });
  return saveScanRow(db, row, atLatest);
}

/** Answers `POST /scans/check`. An id seen before gets its stored verdict, and costs no check. */
export async function runCheck(services, userId, request) {
  const check = Object.assign({}, request, { target: readTarget(request) });
  const earlier = check.id && (await findScanRow(services.db, { userId, id: check.id }));
  const row = earlier ?? (await judgeAndSave(services, userId, check));
  if (!row) throw notSignedIn();
  if (isTombstone(row)) throw new Refusal(410, 'scan-deleted', 'This scan has been deleted.');
  const scan = toScan(row);
  // One check must never be given another's verdict.
  if (scan.target !== check.target || !isDeepStrictEqual(scan.evidence, check.evidence)) {
    throw new Refusal(
      409,
      'id-in-use',
      'This id belongs to the scan of another target, or with other evidence.',
    );
  }
  if (earlier)
    scan.reason = reasonText(scan.reasonKey, scan.reasonValues, check.language) ?? scan.reason;
  return scan;
}
