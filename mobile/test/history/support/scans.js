import { readInput } from '@engine';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { startCheck } from '@/features/checks/checks.service';
import { named } from '@/features/checks/scan-rows';
import { findScan } from '@/features/checks/scans.repository';
import { currentUserId } from '@/features/session/session.store';
import { readAll, write } from '@/lib/database';

export const daysAgo = (days) => Date.now() - days * 24 * 60 * 60 * 1000;

/** Checks a link on this phone, and gives the scan once it has a verdict or has met an obstacle. */
export async function checkHere(link, source = 'manual') {
  const id = await startCheck(readInput(link), source);
  return waitFor(async () => {
    const scan = await findScan(currentUserId(), id);
    if (scan.status !== 'complete' && !scan.obstacle) throw new Error('It is still being checked');
    return scan;
  });
}

/** Checks a link as another phone on the account would. */
export async function checkElsewhere({ backend, token }, target, { createdAt, id } = {}) {
  const body = { target, id, type: 'url', source: 'qr', language: 'en' };
  if (createdAt) body.createdAt = new Date(createdAt).toISOString();
  return (await backend.call(token, 'POST', '/scans/check', body)).body;
}

/** Puts a row straight into the phone's database. */
export async function storeScan({ target = 'https://example.org/', ...fields } = {}) {
  const row = {
    id: randomUUID(),
    userId: currentUserId(),
    type: 'url',
    source: 'manual',
    rawInput: target,
    normalizedTarget: target,
    status: 'complete',
    verdict: 'safe',
    createdAt: Date.now(),
    ...fields,
  };
  const values = named(row);
  await write(`INSERT INTO scans (${Object.keys(row)}) VALUES (${Object.keys(values)})`, values);
  return row;
}

export const rowsOf = (table) => readAll(`SELECT * FROM ${table}`);

export const targetsHere = async () =>
  (await rowsOf('scans')).map((row) => row.normalizedTarget).sort();

export async function targetsOnServer({ backend, token }) {
  const { body } = await backend.call(token, 'GET', '/scans?limit=1000');
  return body.scans.map((scan) => scan.target).sort();
}
