import { verdictFor } from '../../engine/verdict.js';
import { isoTime } from '../time.js';

/** What a scan holds besides its id, all of which a deletion erases. */
export const CONTENT_COLUMNS = [
  'type',
  'source',
  'target',
  'domain',
  'phishingScore',
  'reason',
  'reasonKey',
  'reasonValues',
  'signals',
  'finalUrl',
  'modelVersion',
  'createdAt',
  'completedAt',
];

export const isTombstone = (row) => row.target === null;

export const toScan = (row) => ({
  id: row.id,
  type: row.type,
  source: row.source,
  target: row.target,
  domain: row.domain,
  verdict: verdictFor(row.phishingScore),
  phishingScore: row.phishingScore,
  reason: row.reason,
  reasonKey: row.reasonKey,
  reasonValues: JSON.parse(row.reasonValues),
  signals: JSON.parse(row.signals),
  finalUrl: row.finalUrl,
  modelVersion: row.modelVersion,
  createdAt: isoTime(row.createdAt),
  completedAt: isoTime(row.completedAt),
});
