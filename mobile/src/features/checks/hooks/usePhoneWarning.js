import { reasonText, verdictFor } from '@engine';
import { useEffect, useState } from 'react';

import { useLanguage } from '@/features/preferences/preferences.store';

async function judgeOnPhone(type, target) {
  const { judgeEmail, judgeLink } = await import('@/late-chunk');
  return type === 'email' ? judgeEmail(target) : judgeLink(target);
}

/**
 * While the server's verdict is out of reach: the reason, if the phone itself finds the address
 * Risky. The phone only ever warns; it never calls anything Safe.
 */
export function usePhoneWarning(scan) {
  const language = useLanguage();
  const [judged, setJudged] = useState(null);
  const type = scan?.type;
  const target = scan?.obstacle && !scan.verdict ? scan.normalizedTarget : null;

  useEffect(() => {
    if (!target) return;
    judgeOnPhone(type, target).then(
      (judgement) => setJudged({ target, ...judgement }),
      // The web build fetches the model, which it cannot do offline. "Not checked" then stands.
      () => setJudged(null),
    );
  }, [type, target]);

  const isRisky = judged?.target === target && verdictFor(judged.phishingScore) === 'risky';
  return isRisky ? reasonText(judged.reasonKey, judged.reasonValues, language) : null;
}
