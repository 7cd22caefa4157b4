import { verdictFor } from '@engine/verdict';

/** The columns that hold a server's judgement, in the scans table and in the cache. */
export function judgementColumns(reply) {
  return {
    finalUrl: reply.finalUrl ?? null,
    // The reply's own verdict is not read, so that badge and gauge cannot disagree.
    verdict: verdictFor(reply.phishingScore),
    phishingScore: reply.phishingScore,
    reason: reply.reason,
    reasonKey: reply.reasonKey ?? null,
    reasonValues: JSON.stringify(reply.reasonValues ?? {}),
    signals: JSON.stringify(reply.signals ?? []),
  };
}

export function parseRow(row) {
  return {
    ...row,
    reasonValues: JSON.parse(row.reasonValues ?? '{}'),
    signals: JSON.parse(row.signals ?? '[]'),
  };
}

/** expo-sqlite binds `$name` from an object whose keys carry the dollar sign. */
export const named = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [`$${name}`, value]));
