import { readInput, verdictFor } from '@engine';

// What the engine is asked on the phone itself. A message's words go no further than this.

/**
 * The engine's `examine`. The web build fetches the models, which can fail offline: it then takes
 * an address that came alone, and rejects anything with words that it could not read.
 */
export async function examineText(text, entry) {
  const engine = await import('@/late-chunk').catch(() => null);
  if (engine) return engine.examine(text, entry);
  const input = readInput(text, entry);
  if (input.raw !== text.trim()) throw new Error('The models are not loaded');
  return input;
}

/** The same for every code of one picture, with the `text` of the one that matters most. */
export async function examineCodes(texts) {
  if (texts.length === 1) return { text: texts[0], ...(await examineText(texts[0], 'qr')) };
  return (await import('@/late-chunk')).examineCodes(texts);
}

/** The phone's own judgement if that is Risky, or null. It never calls anything Safe. */
export async function findDanger({ type, normalizedTarget, evidence }) {
  const { judgeEmail, judgeLink, withEvidence } = await import('@/late-chunk');
  const judge = type === 'email' ? judgeEmail : judgeLink;
  const judgement = withEvidence(judge(normalizedTarget), evidence);
  return verdictFor(judgement.phishingScore) === 'risky' ? judgement : null;
}
